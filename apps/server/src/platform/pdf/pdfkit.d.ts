declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** PDFKit takes a parsed font, which its published types do not say. */
    font(src: import('fontkit').Font, size: number): this;
  }
}
