export type WebToPdfRoutes = {
  WebToPdf: undefined;
  WebToPdfViewer: { pdfId: string };
};
