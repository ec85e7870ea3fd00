import { findBiomarker, RESULT_STATUSES, type Result } from "@lab-tracker/core";
import { router, type Href } from "expo-router";
import { View } from "react-native";
import { Button, Card, ListCard, ListRow, Notice, RoundIcon, Screen, Section, StatusChip, Text } from "@/components/ui";
import { useConnection } from "@/hooks/use-connection";
import { useProfiles } from "@/hooks/use-profiles";
import { useRecords } from "@/hooks/use-records";
import { switchProfile } from "@/lib/actions";
import { openDetails, waitingIds } from "@/lib/capture/routes";
import { countOf, formatDate, formatMeasurement, joinFacts } from "@/lib/format";
import { DISCLAIMER } from "@/lib/labels";

const MAX_LISTED = 5;

const isOutsideRange = ({ status }: Result) => status === "low" || status === "high";

interface SavedProps {
  profileId: string;
  /** Any result of the Save. The others were made at the same moment. */
  resultId: string;
  next?: string;
}

export function SavedScreen({ profileId, resultId, next }: SavedProps) {
  const profile = useProfiles().find(({ id }) => id === profileId);
  const results = useRecords("results", profileId).records;
  const biomarkers = useRecords("biomarkers", profileId).records;
  const { online } = useConnection();
  const first = results.find(({ id }) => id === resultId);
  const saved = results.filter(
    (result) => result.createdAt === first?.createdAt && result.documentId === first.documentId,
  );
  const dates = [...new Set(saved.map(({ takenOn }) => takenOn))];
  const listed = [...saved.filter(isOutsideRange), ...saved.filter((result) => !isOutsideRange(result))].slice(
    0,
    MAX_LISTED,
  );
  const waiting = waitingIds(next);
  const documentId = first?.documentId;

  // The document may have been moved to a profile other than the active one.
  function show(href: Href, go = router.push) {
    switchProfile(profileId);
    go(href);
  }

  return (
    <Screen
      title="Saved"
      caption={profile && `For ${profile.name}`}
      back={false}
      actions={<Button size="small" variant="plain" label="Done" onPress={() => show("/", router.dismissTo)} />}
      footer={
        <>
          {next ? <Button label={`Next report (${waiting.length} left)`} onPress={() => openDetails(waiting)} /> : null}
          <Button
            variant={next ? "secondary" : "primary"}
            label="See biomarkers"
            onPress={() => show("/biomarkers", router.dismissTo)}
          />
        </>
      }
    >
      <Card className="items-center gap-3 py-6">
        <RoundIcon name="checkmark" size={28} />
        <View className="gap-1" aria-live="polite">
          <Text variant="title" className="text-center">{`${countOf(saved.length, "result")} saved`}</Text>
          <Text tone="secondary" className="text-center">
            {dates.length === 1 && dates[0] ? formatDate(dates[0]) : countOf(dates.length, "date")}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-2">
          {RESULT_STATUSES.map((status) => ({
            status,
            count: saved.filter((result) => result.status === status).length,
          }))
            .filter(({ count }) => count > 0)
            .map(({ status, count }) => (
              <View key={status} className="flex-row items-center gap-1.5">
                <Text variant="strong" tabular>
                  {count}
                </Text>
                <StatusChip status={status} />
              </View>
            ))}
        </View>
      </Card>
      {!online && (
        <Notice
          icon="cloud-offline-outline"
          message="Kept on this device, and sent to your server when it can be reached."
        />
      )}
      <Section title="Now in the history">
        <ListCard>
          {listed.map((result) => (
            <ListRow
              key={result.id}
              label={findBiomarker(biomarkers, result.biomarkerId)?.name ?? "Result"}
              hint={joinFacts(formatMeasurement(result), dates.length > 1 && formatDate(result.takenOn))}
              trailing={<StatusChip status={result.status} />}
              onPress={() => show({ pathname: "/biomarker/[id]", params: { id: result.biomarkerId } })}
            />
          ))}
          {documentId ? (
            <ListRow
              icon="document-text-outline"
              label="Open the document"
              hint="The original, with all its results"
              onPress={() => show({ pathname: "/document/[id]", params: { id: documentId } })}
            />
          ) : null}
        </ListCard>
      </Section>
      <Text variant="caption" tone="quiet" className="text-center">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}
