import { getSampleUrl, SAMPLE_FILE_NAMES } from './sampleLabels';

function renderSampleButton(fileName: string): string {
  const url = getSampleUrl(fileName);
  return `<button value="${url}"><img src="${url}" alt="" />${fileName}</button>`;
}

/** The browser's photo library: the sample labels, or any file. dev/public/index.html styles it. */
export function pickSampleOrFile(): Promise<string | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'photo-picker';
  dialog.innerHTML = `
    <form method="dialog">
      <label>Choose a sample, or your own photo: <input type="file" accept="image/*" /></label>
      ${SAMPLE_FILE_NAMES.map(renderSampleButton).join('')}
      <button value="">Cancel</button>
    </form>`;
  dialog.addEventListener('change', () => {
    const file = dialog.querySelector('input')?.files?.[0];
    dialog.close(file && URL.createObjectURL(file));
  });
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
  });
}
