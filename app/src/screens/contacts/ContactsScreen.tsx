import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { ChipChoice } from "@/components/Chip";
import { ContactRow } from "@/components/ContactRow";
import { Awaiting, EmptyState } from "@/components/EmptyState";
import { Field } from "@/components/Field";
import { Page, PageList } from "@/components/Page";
import { Words } from "@/components/Words";
import { type ContactSearch, emptyContacts, searchOnHand } from "@/logic/contact-list";
import { useCached } from "@/stores/cache-store";
import { loadMore, searchId } from "@/stores/resources";
import { useResource } from "@/stores/use-resource";
import { counted } from "@/utils/words";
import { useTask } from "../shared/use-task";
import { ContactTools } from "./ContactTools";

const TYPING_PAUSE_MS = 150;
const MAX_QUERY_LENGTH = 200;

type Filter = NonNullable<ContactSearch["filter"]> | "all";
const FILTERS: { value: Filter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "missing_details", label: "Missing details" },
  { value: "changed_recently", label: "Changed recently" },
];

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function ContactsScreen() {
  const navigation = useNavigation();
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const search = { q: useAfterPause(typed.trim()) || undefined, filter: filter === "all" ? undefined : filter };
  const isNarrowed = search.q !== undefined || search.filter !== undefined;
  const [kind, id] = isNarrowed ? (["search", searchId(search)] as const) : (["contacts", ""] as const);

  const { data, failure, reload } = useResource(kind, { id });
  const onHand = useCached("contacts")?.people;
  const total = useCached("progress")?.total;
  const people = data?.people ?? searchOnHand(onHand ?? [], search);
  const more = useTask(() => loadMore(kind, id));
  const open = useCallback((personId: string) => navigation.navigate("Person", { personId }), [navigation]);

  return (
    <Page
      title="Contacts"
      trailing={
        !!total && (
          <Words variant="label" tone="quiet">
            {counted(total, "contact")}
          </Words>
        )
      }
      pinned={
        <>
          <Field
            label="Search contacts"
            hideLabel
            placeholder="Search by name, role or company"
            inputMode="search"
            returnKeyType="search"
            clearButtonMode="while-editing"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_QUERY_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
          <ChipChoice label="Filter" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PageList
        key={id}
        testID="contacts"
        data={people}
        pull={useTask(reload)}
        initialNumToRender={20}
        windowSize={9}
        renderItem={({ item }) => <ContactRow person={item} onOpen={open} />}
        onEndReached={() => data?.nextCursor && more.run()}
        ListHeaderComponent={search.q ? null : <ContactTools />}
        ListEmptyComponent={
          data ? (
            <EmptyState {...emptyContacts(search)} />
          ) : (
            <Awaiting what="your contacts" failure={failure} onRetry={reload} />
          )
        }
        ListFooterComponent={
          data?.nextCursor ? <Awaiting what="more contacts" failure={more.failure} onRetry={more.run} /> : null
        }
      />
    </Page>
  );
}
