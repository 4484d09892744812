export const editorActs = {};
