import type { HealthDocument } from "@lab-tracker/core";
import { useState } from "react";
import { ConfirmDialog, IconButton, ListCard, ListRow, Sheet } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { localOriginals, type PickedFile } from "@/lib/actions";
import { shareFile } from "@/lib/device/share";

/** Shares the original. The phone's share sheet takes one file, so a scan's pages are offered one by one. */
export function ShareButton({ document }: { document: HealthDocument }) {
  const [pages, setPages] = useState<PickedFile[]>();
  const share = useAction(async (page?: PickedFile) => {
    const files = page ? [page] : await localOriginals(document);
    const [first] = files;
    if (!first) throw new Error("This document's file has not been uploaded yet.");
    if (files.length > 1) setPages(files);
    else await shareFile(first);
  });

  return (
    <>
      <IconButton icon="share-outline" label="Share the original" disabled={share.busy} onPress={share.run} />
      {share.error ? (
        <ConfirmDialog
          title="Could not share"
          message={share.error}
          actions={[]}
          cancelLabel="Close"
          onCancel={share.reset}
        />
      ) : (
        pages && (
          <Sheet title="Share a page" onClose={() => setPages(undefined)}>
            <ListCard>
              {pages.map((page, index) => (
                <ListRow
                  key={page.uri}
                  icon="share-outline"
                  label={`Page ${index + 1}`}
                  onPress={() => share.run(page)}
                />
              ))}
            </ListCard>
          </Sheet>
        )
      )}
    </>
  );
}
