import { z } from "zod";
import { idSchema, instantSchema, sourceSchema } from "./common";

export const MAX_PEOPLE = 50_000;
export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const SYNC_PAGE_SIZE = 500;
export const MAX_NOTES_LENGTH = 10_000;

export const jobSchema = z.object({
  title: z.string(),
  company: z.string(),
  start: z.string().optional(),
  end: z.string().optional(),
  summary: z.string().optional(),
});
export type Job = z.infer<typeof jobSchema>;

export const companyFactsSchema = z.object({
  name: z.string(),
  domain: z.string().optional(),
  industry: z.string().optional(),
  sizeRange: z.string().optional(),
  fundingStage: z.string().optional(),
  description: z.string().optional(),
  news: z.array(z.object({ title: z.string(), date: z.string(), summary: z.string() })),
});
export type CompanyFacts = z.infer<typeof companyFactsSchema>;

export const contactMethodSchema = z.object({
  id: idSchema,
  personId: idSchema,
  type: z.enum(["email", "phone", "profile_url"]),
  value: z.string(),
  verified: z.boolean(),
  source: sourceSchema,
  lastCheckedAt: instantSchema.optional(),
});
export type ContactMethod = z.infer<typeof contactMethodSchema>;

export const enrichmentStateSchema = z.enum(["none", "pending", "enriched", "not_found", "failed"]);
export type EnrichmentState = z.infer<typeof enrichmentStateSchema>;

export const personSummarySchema = z.object({
  id: idSchema,
  userId: z.string(),
  isContact: z.boolean(),
  deviceContactId: z.string().optional(),
  /** For a contact with no name: the company, email or number that stands in for it. */
  fullName: z.string(),
  headline: z.string().optional(),
  currentRole: z.string().optional(),
  companyId: idSchema.optional(),
  companyName: z.string().optional(),
  location: z.string().optional(),
  enrichment: enrichmentStateSchema,
  enrichedAt: instantSchema.optional(),
  notes: z.string().optional(),
  externalRef: z.string().optional(),
});
export type PersonSummary = z.infer<typeof personSummarySchema>;

export const personSchema = personSummarySchema.extend({
  experience: z.array(jobSchema),
  company: companyFactsSchema.extend({ id: idSchema }).optional(),
  contactMethods: z.array(contactMethodSchema),
});
export type Person = z.infer<typeof personSchema>;

export const notesPatchSchema = z.object({
  notes: z.string().max(MAX_NOTES_LENGTH, "Use at most 10,000 characters"),
  /** The notes as the editor last saw them; see `base` on a goal. */
  baseNotes: z.string().optional(),
});

export const peopleQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(500).optional(),
  cursor: z.string().max(2000).optional(),
  q: z.string().max(200).optional(),
  filter: z.enum(["missing_details", "changed_recently"]).optional(),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const progressSchema = z.object({ total: z.int(), settled: z.int(), found: z.int() });
export type Progress = z.infer<typeof progressSchema>;

const installationIdSchema = z.string().min(1).max(200);

export const deviceContactSchema = z.object({
  deviceContactId: z.string().min(1).max(200),
  fullName: z.string().nullish(),
  jobTitle: z.string().nullish(),
  company: z.string().nullish(),
  emails: z.array(z.string()).default([]),
  phones: z.array(z.string()).default([]),
  urls: z.array(z.string()).default([]),
});
export type DeviceContact = z.input<typeof deviceContactSchema>;

export const contactSyncSchema = z.object({
  installationId: installationIdSchema,
  /** The ISO country that phone numbers without a prefix belong to. */
  region: z.string().max(8).optional(),
  /** True where the user did not start this sync. Refused after a deletion, until the user imports again. */
  background: z.boolean().optional(),
  contacts: z.array(deviceContactSchema).max(SYNC_PAGE_SIZE),
});

/** With `granted: false`, what this installation uploaded is hidden until access returns. */
export const contactAccessSchema = z.object({ installationId: installationIdSchema, granted: z.boolean() });

/** Links a new person to the contact just created for them; a browser has no device contact to name. */
export const contactLinkSchema = z.object({
  installationId: installationIdSchema.optional(),
  deviceContactId: deviceContactSchema.shape.deviceContactId.optional(),
});

export const syncReportSchema = z.object({ added: z.int(), updated: z.int() });
export const importReportSchema = syncReportSchema.extend({
  skipped: z.array(z.object({ row: z.int(), reason: z.string() })),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const outreachSchema = z.object({
  id: idSchema,
  personId: idSchema,
  method: z.enum(["email", "phone", "profile"]),
  at: instantSchema,
});
export type OutreachLog = z.infer<typeof outreachSchema>;
