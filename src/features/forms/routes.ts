export type FormsRoutes = {
  FormList: undefined;
  FormEditor: { formId: string };
  FormPreview: { formId: string };
  FormFill: { formId: string };
  FormResponses: { formId: string };
  FormResponse: { formId: string; responseId: string };
  FormResponseEditor: { formId: string; responseId: string };
};
