const APP_TITLE = document.title;
const activeTitles: string[] = [];

function updateDocumentTitle(): void {
  document.title = [...activeTitles.slice(-1), APP_TITLE].join(' – ');
}

export function showPageTitle(title: string): () => void {
  activeTitles.push(title);
  updateDocumentTitle();
  return () => {
    activeTitles.splice(activeTitles.lastIndexOf(title), 1);
    updateDocumentTitle();
  };
}
