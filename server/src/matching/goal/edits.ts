import { hasCriteria } from "@networking/core";
import type { GoalQuery } from "../types";
import { addChips, CHIP_LISTS, hasChip, mergeCriteria } from "./chips";
import { type Draft, readGoal } from "./drafts";

/** The description groups the chips into asks; a chip that the user removed goes, and one they added joins each ask. */
export function applyChips({ description, criteria }: GoalQuery): Draft[] {
  const drafts = readGoal(description);
  const parsed = mergeCriteria(drafts);
  const isEdited =
    parsed.stage !== criteria.stage || CHIP_LISTS.some((list) => parsed[list].join() !== criteria[list].join());
  const edited = drafts.map((draft) => {
    const own = { ...draft.criteria };
    for (const list of CHIP_LISTS) {
      own[list] = own[list].filter((chip) => hasChip(criteria[list], chip));
      if (list !== "roles")
        addChips(
          own[list],
          criteria[list].filter((chip) => !hasChip(parsed[list], chip)),
        );
    }
    if (criteria.stage !== parsed.stage) own.stage = criteria.stage;
    return {
      ...draft,
      ...(isEdited && { wording: "" }),
      criteria: own,
      lostRoles: draft.criteria.roles.length > 0 && own.roles.length === 0,
    };
  });
  const heir = edited.find(({ lostRoles }) => lostRoles) ?? edited[0];
  if (heir)
    addChips(
      heir.criteria.roles,
      criteria.roles.filter((chip) => !hasChip(parsed.roles, chip)),
    );
  const standing = edited.filter((draft) => !draft.lostRoles || draft.criteria.roles.length > 0);
  return (standing.length > 0 ? standing : edited).filter((draft) => hasCriteria(draft.criteria));
}
