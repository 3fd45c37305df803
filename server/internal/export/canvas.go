package export

import (
	"cmp"
	_ "embed"
	"fmt"

	"github.com/signintech/gopdf"
)

//go:embed fonts/NotoSansJP-Regular.ttf
var fontData []byte

const fontFamily = "NotoSansJP"

// canvas draws on A4 pages, in points from the top left corner. It keeps the first error, which
// getBytes returns.
type canvas struct {
	pdf gopdf.GoPdf
	err error
}

func newCanvas() (*canvas, error) {
	c := &canvas{}
	c.pdf.Start(gopdf.Config{PageSize: *gopdf.PageSizeA4})
	if err := c.pdf.AddTTFFontData(fontFamily, fontData); err != nil {
		return nil, fmt.Errorf("load font family=%s: %w", fontFamily, err)
	}
	return c, nil
}

func (c *canvas) keepError(err error) {
	c.err = cmp.Or(c.err, err)
}

func (c *canvas) hasGlyph(character rune) bool {
	found, err := c.pdf.IsCurrFontContainGlyph(character)
	c.keepError(err)
	return found
}

func (c *canvas) measureWidth(text string) float64 {
	width, err := c.pdf.MeasureTextWidth(text)
	c.keepError(err)
	return width
}

// wrapText returns text as lines that drawText can print at fontSize within maxWidth.
func (c *canvas) wrapText(text string, fontSize, maxWidth float64) []string {
	c.keepError(c.pdf.SetFont(fontFamily, "", fontSize))
	return wrapText(replaceMissingGlyphs(text, c.hasGlyph), maxWidth, c.measureWidth)
}

// box is a rectangle on the page.
type box struct{ left, top, width, height float64 }

// drawText prints one line, centered vertically in area. alignment is gopdf.Left, Center or Right.
func (c *canvas) drawText(line string, fontSize float64, area box, alignment int) {
	c.keepError(c.pdf.SetFont(fontFamily, "", fontSize))
	c.pdf.SetXY(area.left, area.top)
	size := &gopdf.Rect{W: area.width, H: area.height}
	c.keepError(c.pdf.CellWithOption(size, line, gopdf.CellOption{Align: alignment | gopdf.Middle}))
}

func (c *canvas) drawFrame(area box) {
	c.pdf.SetLineWidth(0.5)
	c.pdf.RectFromUpperLeft(area.left, area.top, area.width, area.height)
}

func (c *canvas) drawImage(jpeg []byte, area box) {
	holder, err := gopdf.ImageHolderByBytes(jpeg)
	if err == nil {
		err = c.pdf.ImageByHolder(holder, area.left, area.top, &gopdf.Rect{W: area.width, H: area.height})
	}
	c.keepError(err)
}

func (c *canvas) getBytes() ([]byte, error) {
	if c.err != nil {
		return nil, fmt.Errorf("draw PDF: %w", c.err)
	}
	return c.pdf.GetBytesPdfReturnErr()
}
