package staff

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/mail"
)

// InvitationMailTask is the task type that SendMail handles.
const InvitationMailTask = "mail:invitation"

// mailGracePeriod is how long a task may take before its invitation is enqueued again.
const mailGracePeriod = 5 * time.Minute

const invitationMailFormat = `%s 様

「%s」から、訪問看護の記録アプリ「ゆびさき」への招待が届きました。
アプリでこのメールアドレスのアカウントを作成（お持ちの方はサインイン）し、次の招待コードを入力してください。

%s

このコードは%d日間有効です。
お心当たりがない場合は、このメールを削除してください。
`

// SendMail mails the code of an invitation, unless it was mailed, replaced or accepted meanwhile.
func (i *Invitations) SendMail(ctx context.Context, id uuid.UUID) error {
	db := i.Runner.DB.WithContext(ctx)
	var recipient struct{ Email, DisplayName, AgencyName string }
	err := db.Raw(`
		SELECT staff.email, staff.display_name, agencies.name AS agency_name
		FROM invitations
		JOIN staff ON staff.agency_id = invitations.agency_id AND staff.id = invitations.staff_id
		JOIN agencies ON agencies.id = invitations.agency_id
		WHERE invitations.id = ? AND NOT invitations.mailed`, id).Take(&recipient).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find invitation id=%s: %w", id, err)
	}

	body := fmt.Sprintf(invitationMailFormat, recipient.DisplayName, recipient.AgencyName, i.Codes.DeriveCode(id), invitationLifetimeDays)
	if err := i.Sender.Send(ctx, mail.Message{To: recipient.Email, Subject: "招待コードのお知らせ", Body: body}); err != nil {
		return err
	}
	if err := db.Model(&invitation{ID: id}).Update("mailed", true).Error; err != nil {
		return fmt.Errorf("mark invitation mailed id=%s: %w", id, err)
	}
	return nil
}

// EnqueueUnsentMail enqueues the invitations whose task was lost to a Redis or SMTP outage.
func (i *Invitations) EnqueueUnsentMail(ctx context.Context) error {
	now := i.Runner.Clock.Now()
	var ids []uuid.UUID
	err := i.Runner.DB.WithContext(ctx).Model(&invitation{}).
		Where("NOT mailed AND created_at < ? AND expires_at > ?", now.Add(-mailGracePeriod), now).
		Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list unsent invitations: %w", err)
	}
	for _, id := range ids {
		if err := i.Queue.Enqueue(ctx, InvitationMailTask, id); err != nil {
			return err
		}
	}
	return nil
}
