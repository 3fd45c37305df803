package export

import (
	"fmt"
	"slices"

	"github.com/signintech/gopdf"
)

// Lengths are in points; an A4 page is 595 by 842.
const (
	formLeft      = 48.0
	formWidth     = 499.0
	titleTop      = 40.0
	titleHeight   = 28.0
	contentBottom = 785.0
	footerTop     = 795.0
	cellPadding   = 6.0
	labelWidth    = 104.0
	valueLeft     = formLeft + labelWidth + cellPadding
	valueWidth    = formWidth - labelWidth - 2*cellPadding
	lineHeight    = 15.0

	figuresPerRow   = 2
	figureWidth     = (valueWidth - cellPadding) / figuresPerRow
	figureMaxHeight = 190.0

	titleFontSize = 16.0
	textFontSize  = 10.0
	noteFontSize  = 8.5
)

// form lays out a ruled table of labelled fields. A field that passes the end of a page continues
// on the next, under the same title and heading.
type form struct {
	*canvas
	title   string
	heading string
	// cursor is the top of the free space on the current page.
	cursor float64
}

// row is the part of a field's value that cannot be split across pages.
type row struct {
	height float64
	draw   func(top float64)
}

// figure is a JPEG image, its size in pixels and its caption.
type figure struct {
	jpeg          []byte
	width, height int
	caption       string
}

// startSheet begins a page. heading is repeated on each page until the next sheet.
func (f *form) startSheet(heading string) {
	f.heading = heading
	f.addPage()
}

func (f *form) addPage() {
	f.pdf.AddPage()
	f.drawText(f.title, titleFontSize, box{formLeft, titleTop, formWidth, titleHeight}, gopdf.Center)
	lines := f.wrapText(f.heading, noteFontSize, formWidth)
	f.drawLines(lines, noteFontSize, formLeft, titleTop+titleHeight)
	f.cursor = titleTop + titleHeight + getLinesHeight(lines) + cellPadding
}

func getLinesHeight(lines []string) float64 {
	return float64(len(lines)) * lineHeight
}

func (f *form) drawLines(lines []string, fontSize, left, top float64) {
	for index, line := range lines {
		f.drawText(line, fontSize, box{left, top + float64(index)*lineHeight, formWidth, lineHeight}, gopdf.Left)
	}
}

func (f *form) addTextField(label, text string) {
	var rows []row
	for _, line := range f.wrapText(text, textFontSize, valueWidth) {
		draw := func(top float64) { f.drawLines([]string{line}, textFontSize, valueLeft, top) }
		rows = append(rows, row{lineHeight, draw})
	}
	f.addField(label, rows)
}

func (f *form) addFigureField(label string, figures []figure) {
	var rows []row
	for rowFigures := range slices.Chunk(figures, figuresPerRow) {
		rows = append(rows, f.layOutFigures(rowFigures)...)
	}
	f.addField(label, rows)
}

// layOutFigures places figures side by side. The first caption line stays with the images; each
// further line is a row of its own, so a caption of any length can continue on the next page.
func (f *form) layOutFigures(figures []figure) []row {
	areas := make([]box, len(figures))
	captions := make([][]string, len(figures))
	imageHeight, lineCount := 0.0, 0
	for index, item := range figures {
		scale := min(figureWidth/float64(item.width), figureMaxHeight/float64(item.height))
		left := valueLeft + float64(index)*(figureWidth+cellPadding)
		areas[index] = box{left: left, width: float64(item.width) * scale, height: float64(item.height) * scale}
		captions[index] = f.wrapText(item.caption, noteFontSize, figureWidth)
		imageHeight, lineCount = max(imageHeight, areas[index].height), max(lineCount, len(captions[index]))
	}

	drawCaptionLine := func(lineIndex int, top float64) {
		for index, lines := range captions {
			if lineIndex < len(lines) {
				f.drawLines(lines[lineIndex:lineIndex+1], noteFontSize, areas[index].left, top)
			}
		}
	}
	rows := []row{{cellPadding + imageHeight + lineHeight, func(top float64) {
		for index, area := range areas {
			area.top = top + cellPadding + imageHeight - area.height
			f.drawImage(figures[index].jpeg, area)
		}
		drawCaptionLine(0, top+cellPadding+imageHeight)
	}}}
	for lineIndex := 1; lineIndex < lineCount; lineIndex++ {
		rows = append(rows, row{lineHeight, func(top float64) { drawCaptionLine(lineIndex, top) }})
	}
	return rows
}

// addField draws nothing when rows is empty.
func (f *form) addField(label string, rows []row) {
	labelLines := f.wrapText(label, noteFontSize, labelWidth-2*cellPadding)
	labelHeight := getLinesHeight(labelLines)
	for len(rows) > 0 {
		if f.cursor+max(labelHeight, rows[0].height)+2*cellPadding > contentBottom {
			f.addPage()
		}
		top := f.cursor + cellPadding
		bottom := top
		for len(rows) > 0 && bottom+rows[0].height+cellPadding <= contentBottom {
			rows[0].draw(bottom)
			bottom += rows[0].height
			rows = rows[1:]
		}
		height := max(bottom-top, labelHeight) + 2*cellPadding
		f.drawLines(labelLines, noteFontSize, formLeft+cellPadding, top)
		f.drawFrame(box{formLeft, f.cursor, labelWidth, height})
		f.drawFrame(box{formLeft + labelWidth, f.cursor, formWidth - labelWidth, height})
		f.cursor += height
	}
}

// finish numbers the pages and returns the document.
func (f *form) finish() ([]byte, error) {
	pageCount := f.pdf.GetNumberOfPages()
	for page := 1; page <= pageCount; page++ {
		f.keepError(f.pdf.SetPage(page))
		area := box{formLeft, footerTop, formWidth, lineHeight}
		f.drawText(fmt.Sprintf("%d / %d", page, pageCount), noteFontSize, area, gopdf.Center)
	}
	return f.getBytes()
}
