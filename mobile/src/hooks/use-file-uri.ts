import { useEffect, useState } from "react";
import { useSync, useSyncState } from "./use-sync";

/** An original or a page picture as a uri on this device, fetched if need be. Undefined until it is here. */
export function useFileUri(key: string | undefined) {
  const { files, views } = useSync();
  const online = useSyncState((state) => state.online);
  const document = useSyncState(({ records }) =>
    views
      .list(records, "documents")
      .find(({ fileKeys, pages }) => fileKeys.some((each) => each === key) || pages.some((page) => page.key === key)),
  );
  const [found, setFound] = useState<{ key: string; uri: string }>();

  useEffect(() => {
    if (!document || !key) return;
    let isWanted = true;
    files.uriOf(document, key).then(
      (uri) => isWanted && setFound({ key, uri }),
      // Asked for again when the connection returns.
      () => {},
    );
    return () => void (isWanted = false);
  }, [files, document, key, online]);

  return found?.key === key ? found?.uri : undefined;
}
