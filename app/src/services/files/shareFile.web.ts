function download(file: File): void {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the share sheet where the browser has one for such a file, and otherwise downloads it. */
export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const files = [new File([content], name, { type: mimeType })] as [File];
  if (!navigator.canShare?.({ files })) return download(files[0]);
  // A browser refuses to share when the tap was too long ago; closing the sheet is the golfer's own choice.
  await navigator
    .share({ files })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : download(files[0])));
}
