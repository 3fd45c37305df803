package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/mail"
)

// ChallengeMailTask is the task type that SendMail handles.
const ChallengeMailTask = "mail:challenge"

const codeMailFormat = `「ゆびさき」の%sに必要な確認コードです。アプリに入力してください。

%s

このコードは%d分間有効です。ほかの人には教えないでください。
%s
`

const alreadyRegisteredMailBody = `「ゆびさき」のアカウント作成を受け付けましたが、このメールアドレスはすでに登録されています。

アプリのサインイン画面からサインインしてください。
パスワードをお忘れの場合は、同じ画面から再設定できます。
まだどのステーションにも所属していない方は、登録済みのパスワードを入力すると、ステーションを登録できます。

お心当たりがない場合は、このメールを削除してください。アカウントは変更されていません。
`

var codeMailTexts = map[challengePurpose]struct{ action, warning string }{
	purposeSignUp:        {"アカウント作成", "お心当たりがない場合は、このメールを削除してください。"},
	purposeSignIn:        {"サインイン", "お心当たりがない場合は、パスワードが知られているおそれがあります。すぐに再設定してください。"},
	purposePasswordReset: {"パスワード再設定", "お心当たりがない場合は、このメールを削除してください。パスワードは変更されません。"},
}

// SendMail mails the code of an open challenge. A sign-up that cannot complete gets a notice
// instead, and a reset at an unregistered one gets nothing.
func (s *Service) SendMail(ctx context.Context, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var pending challenge
	err := db.Where("id = ? AND expires_at > ?", id, s.Clock.Now()).Take(&pending).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find challenge id=%s: %w", id, err)
	}

	stored, err := findAccount(db, pending.Email)
	if err != nil {
		return err
	}
	if pending.Purpose == purposeSignUp {
		isAllowed, err := maySignUp(db, pending, stored)
		if err != nil {
			return err
		}
		if !isAllowed {
			return s.Sender.Send(ctx, mail.Message{To: pending.Email, Subject: "このメールアドレスは登録済みです", Body: alreadyRegisteredMailBody})
		}
	} else if stored == nil {
		return nil
	}
	texts := codeMailTexts[pending.Purpose]
	return s.Sender.Send(ctx, mail.Message{
		To:      pending.Email,
		Subject: texts.action + "の確認コード",
		Body:    fmt.Sprintf(codeMailFormat, texts.action, s.Codes.DeriveCode(id), challengeLifetimeMinutes, texts.warning),
	})
}
