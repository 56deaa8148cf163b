// A worker that answers once no other has the store's files open. Only a worker can find that out.
const RECHECK_MS = 100;

async function areFilesOpen() {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of folder.values()) (await file.createSyncAccessHandle()).close();
    return false;
  } catch (error) {
    return error.name === 'NoModificationAllowedError';
  }
}

(async () => {
  while (await areFilesOpen()) await new Promise((resolve) => setTimeout(resolve, RECHECK_MS));
  postMessage('free');
  close();
})();
