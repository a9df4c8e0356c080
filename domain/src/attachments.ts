export const attachmentUrl = (id: string): string => `/attachments/${id}/file`;
