# Doctors and their specialties.
- id: doctor
  name: Doctor
  plural: doctors
  near: [advanced-practitioner, physician-assistant]
  titles: [doctor, physician, medical doctor, medical practitioner, attending physician, consultant physician, staff physician, resident physician, resident doctor, junior doctor, foundation doctor, specialty doctor, specialty registrar, specialist registrar, medical registrar, medical resident, chief resident, clinical fellow, house officer, medical officer, locum doctor, locum consultant, hospital consultant, nhs consultant, osteopathic physician, mbbs, mbchb, medic, arzt, facharzt, oberarzt, médecin, médico, ärztin, oberärztin, fachärztin, assistenzarzt, assistenzärztin, médica, medico chirurgo, dirigente medico, praticien hospitalier, medisch specialist, basisarts, pgy, pgy1, pgy2, pgy3, medical intern, occupational physician]
  areas: [medicine]
  at:
    - { industries: [hospitals], titles: [consultant, registrar, resident, fellow, attending, md, sho, locum, associate specialist, fy1, fy2] }
    - { industries: [primary-care], titles: [md, locum] }
    - { industries: [healthcare], titles: [clinician] }
  industries: [healthcare]
  duty: diagnose illness and treat patients
  leads: set clinical standards and lead other doctors
  terms: [patient care, prescribing, ward round, board certified, clinical practice, medical school, gmc, usmle, treating patients, medical opinion, outpatient clinic, differential diagnosis, clinical medicine, medical licence, grand rounds, medical degree, bedside manner, medical diagnosis, medical residency, clinic list]
  buys: [medical devices, ai scribe]

- id: medical-director
  name: Medical director
  plural: medical directors
  is: doctor
  near: [hospital-administrator, medical-affairs]
  titles: [medical director, physician executive, physician leader, associate medical director, clinical chair, medical superintendent, divisional medical director, chefarzt, chefärztin, ärztlicher direktor, director médico, directora médica, direttore sanitario, directeur médical]
  heads: [chief medical officer, chief of medicine, chief of medical staff, chief physician executive, chief clinical officer]
  at:
    - { industries: [hospitals, clinics, health-tech, health-insurance], titles: [cmo] }
    - { industries: [hospitals], titles: [chief of staff, department chair, division chief, service chief] }
    - { industries: [hospitals, clinics], titles: [clinical director, clinical lead] }
  duty: lead doctors and answer for clinical standards
  leads: decide which treatments and tools clinicians adopt
  terms: [clinical governance, medical staff, care pathway, clinical leadership, physician engagement, physician credentialing, clinical strategy, revalidation, medical executive committee, clinical variation, physician burnout, value based care, clinical protocol, job planning, physician recruitment, responsible officer, clinical outcomes, caldicott, peer reviewed]
  buys: [clinical decision support, clinical software, ai scribe]

- id: general-practitioner
  name: GP
  plural: GPs
  is: doctor
  near: [internist, advanced-practitioner]
  titles: [gp, general practitioner, family doctor, family physician, family medicine physician, primary care physician, primary care doctor, primary care provider, gp partner, salaried gp, locum gp, gp registrar, gp principal, family practitioner, hausarzt, huisarts, médecin généraliste, hausärztin, médico de familia, médico de cabecera, medico di base, allgemeinmediziner, médico general]
  areas: [family medicine, general practice, family practice]
  at:
    - { industries: [primary-care], titles: [partner, pcp, registrar] }
  industries: [primary-care]
  duty: see patients first and refer them to specialists
  terms: [primary care, chronic disease, preventive care, health check, mrcgp, annual physical, minor ailment, qof, repeat prescription, direct primary care, concierge medicine, patient panel, wellness visit, out of hours, continuity of care, fracgp, sick note, hypertension, specialist referral]
  buys: [ai scribe, point of care tests, online consultation]

- id: internist
  name: Internist
  plural: internists
  is: doctor
  near: [general-practitioner, geriatrician]
  titles: [internist, hospitalist, nocturnist, internal medicine physician, general physician, acute physician, internista]
  areas: [internal medicine, hospital medicine, acute medicine, general medicine]
  duty: treat adults with complex or acute illness
  terms: [inpatient medicine, multimorbidity, hospital admission, mrcp, readmission, adult medicine, abim, facp, acute medical unit, inpatient rounding, comorbidity, medical ward, acute take, discharge summary, consult service, diagnostic workup, ambulatory emergency care, complex patient]
