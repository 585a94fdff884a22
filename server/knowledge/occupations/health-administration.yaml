# Running hospitals and practices, and the health of populations.
- id: hospital-administrator
  name: Hospital administrator
  plural: hospital administrators
  near: [practice-manager, medical-director, nurse-manager, clinical-manager]
  titles: [hospital administrator, healthcare administrator, health care administrator, hospital manager, hospital director, hospital executive, healthcare executive, health system executive, hospital leader, healthcare manager, health service manager, nhs manager, service line director, service line administrator, fache, directeur d'hôpital, krankenhausdirektor, klinikleiter, director de hospital, gerente de hospital]
  areas: [hospital administration, healthcare administration, hospital operations, healthcare operations, ambulatory services, ambulatory operations, patient flow, clinical services, patient care operations, cardiovascular services, cancer services, oncology services, women's services, emergency department, urgent and emergency care, planned care, outpatient operations]
  at:
    - { industries: [hospitals], titles: [administrator, general manager, service manager, divisional director, divisional manager, directorate manager, service line, clinical operations, unit head, facility director], areas: [outpatient, cardiac services, medical services, hospital, diagnostics] }
  industries: [healthcare]
  duty: run hospital services, budgets and staffing
  leads: approve hospital budgets and major purchases
  terms: [patient flow, bed management, waiting list, joint commission, length of stay, service line, elective recovery, bed capacity, theatre utilisation, patient throughput, referral to treatment, mha, acute services, hospital budget, ed boarding, dnv accreditation, nabh, physician alignment, outpatient services, delayed discharge]
  buys: [hospital software, medical equipment, patient flow software, clinical staffing, hospital beds, medical devices, linen service, patient monitoring]

- id: practice-manager
  name: Practice manager
  plural: practice managers
  near: [hospital-administrator, office-manager, revenue-cycle-specialist, patient-services-coordinator]
  titles: [practice manager, practice administrator, clinic manager, clinic administrator, clinic director, medical office manager, dental office manager, dental practice manager, veterinary practice manager, medical practice manager, surgery manager, pcn manager, praxismanager, praxismanagerin, praktijkmanager, gp practice manager]
  areas: [practice operations, clinic operations]
  at:
    - { industries: [clinics, veterinary], titles: [office manager, business manager, administrator, centre manager, general manager, hospital manager, managing partner, clinical operations, regional manager, operations manager, area manager] }
  duty: run a practice's staff, bookings and billing
  leads: choose the systems and suppliers of a practice
  terms: [appointment scheduling, patient billing, no show, patient recall, front desk, practice management, qof, cqc inspection, patient scheduling, provider scheduling, patient list, emis, systmone, athenahealth, clinic workflow, provider credentialing, mgma, clinic rota, copay, appointment book]
  buys: [practice management software, appointment booking, patient messaging, medical supplies, billing services, phone system, online booking, ai scribe, clinical waste disposal]

- id: revenue-cycle-specialist
  name: Revenue cycle specialist
  plural: revenue cycle specialists
  near: [health-information-manager, practice-manager]
  titles: [revenue cycle specialist, medical biller, medical coder, clinical coder, medical billing specialist, certified professional coder, patient account representative, prior authorization specialist, ar caller, credentialing specialist, medical staff coordinator]
  areas: [revenue cycle, revenue cycle management, rcm, medical billing, medical coding, clinical coding, patient financial services, revenue integrity, managed care contracting, payer contracting, provider enrollment, medical staff services]
  at:
    - { industries: [hospitals, clinics], titles: [billing, coder, coding, reimbursement, managed care] }
  industries: [healthcare]
  duty: code care and collect payment for it
  leads: own billing performance and choose its vendors
  terms: [icd 10, cpt, claim denial, prior authorization, charge capture, payer contract, denial management, hcpcs, drg, chargemaster, days in ar, eob, medicare billing, hcc coding, payer enrollment, clean claim, payment posting, superbill, insurance billing]
  buys: [revenue cycle software, coding software, denial management, clearinghouse]

- id: clinical-informaticist
  name: Clinical informaticist
  plural: clinical informaticists
  near: [it, health-information-manager, medical-director]
  titles: [clinical informaticist, clinical informatician, informatics nurse, nurse informaticist, epic analyst, ehr analyst, clinical systems analyst, clinical safety officer]
  heads: [cmio, cnio, ccio, chief medical information officer, chief nursing informatics officer, chief clinical information officer, chief medical informatics officer]
  areas: [clinical informatics, health informatics, nursing informatics, medical informatics, clinical systems, clinical applications, ehr, epr, health it]
  industries: [healthcare]
  duty: fit clinical software to how care is given
  leads: decide which clinical systems are adopted
  terms: [ehr, emr, epic, cerner, fhir, hl7, clinical workflow, epic go live, cpoe, order set, clinical decision support, snomed, meditech, electronic patient record, e prescribing, ehr optimisation, dcb0129, health information exchange, meaningful use, clindoc]
  buys: [electronic health record, clinical software, clinical decision support, ai scribe, telehealth platform]

- id: health-information-manager
  name: Health information manager
  plural: health information managers
  near: [revenue-cycle-specialist, clinical-informaticist]
  titles: [health information manager, medical records technician, medical records clerk, rhia, rhit, medical scribe, medical transcriptionist, cancer registrar]
  areas: [health information management, medical records, health records, clinical documentation]
  industries: [healthcare]
  duty: keep patient records complete and confidential
  terms: [release of information, hipaa, chart audit, patient record, documentation improvement, ahima, chart abstraction, master patient index, deficiency tracking, cdi query, medical transcription, tumor registry, chart completion, protected health information, discharge summary, medical dictation, record request, patient notes]
  buys: [transcription services, record scanning]

- id: patient-services-coordinator
  name: Patient services coordinator
  plural: patient services coordinators
  near: [practice-manager]
  titles: [patient services coordinator, medical receptionist, medical secretary, ward clerk, unit secretary, patient coordinator, patient service representative, patient registrar, medical administrator, secrétaire médicale, medizinische fachangestellte, doktersassistente]
  areas: [patient access, patient services, patient experience, patient relations]
  at:
    - { industries: [hospitals, senior-care], titles: [admissions] }
    - { industries: [clinics, hospitals, veterinary], titles: [front desk, receptionist, scheduler] }
  industries: [healthcare]
  duty: book, register and look after patients
  leads: shape how patients reach and experience care
  terms: [patient registration, patient intake, insurance verification, hcahps, patient feedback, patient check in, appointment booking, clinic letter, referral processing, pre registration, press ganey, patient complaint, patient satisfaction, copay, eligibility check, appointment reminder, waiting room, outpatient booking]
  buys: [patient engagement software, patient portal]

- id: patient-safety-specialist
  name: Patient safety specialist
  plural: patient safety specialists
  near: [quality, nurse-manager, infection-preventionist, medical-director]
  titles: [patient safety specialist, clinical risk manager, clinical auditor, patient safety officer]
  areas: [patient safety, clinical governance, clinical quality, clinical audit, clinical effectiveness]
  at:
    - { industries: [hospitals], titles: [quality, quality improvement, quality and safety] }
  industries: [healthcare]
  duty: learn from harm and make care safer
  leads: answer for the quality and safety of care
  terms: [never event, hedis, joint commission, medication error, datix, psirf, serious incident, sentinel event, cphq, duty of candour, mortality review, pressure ulcer, falls prevention, just culture, pdsa, core measures, harm review, leapfrog, clinical incident]
  buys: [incident reporting software]

- id: public-health-specialist
  name: Public health specialist
  plural: public health specialists
  near: [epidemiologist, policy-maker]
  titles: [public health specialist, public health officer, public health consultant, public health practitioner, public health physician, health educator, community health worker, health extension worker, asha worker, health commissioner, district health officer]
  areas: [public health, population health, global health, community health, health promotion, health equity, health protection]
  industries: [public-health]
  duty: prevent disease across whole populations
  leads: set health priorities and fund programmes
  terms: [immunisation, screening programme, health inequality, social determinants, smoking cessation, maternal health, vaccination campaign, health needs assessment, disease prevention, tobacco control, health literacy, health systems strengthening, health disparity, sexual health, jsna, hiv prevention, family planning, vaccine hesitancy, master public health]
  buys: [vaccines, population health software]

- id: epidemiologist
  name: Epidemiologist
  plural: epidemiologists
  is: researcher
  near: [public-health-specialist, biostatistician]
  titles: [epidemiologist, pharmacoepidemiologist, field epidemiologist, disease modeller]
  areas: [epidemiology, disease surveillance]
  duty: trace who falls ill and why
  terms: [outbreak, cohort study, contact tracing, disease modelling, case control, outbreak investigation, seroprevalence, disease burden, notifiable disease, pandemic, vaccine effectiveness, odds ratio, syndromic surveillance, observational study, epi info, wastewater surveillance, excess mortality, disease incidence]

- id: clinical-engineer
  name: Clinical engineer
  plural: clinical engineers
  near: [biomedical-engineer, maintenance]
  titles: [clinical engineer, biomedical equipment technician, biomedical technician, bmet, biomed technician, medical equipment technician]
  areas: [clinical engineering, healthcare technology management, ebme]
  industries: [healthcare]
  duty: keep medical equipment safe and working
  leads: plan and approve medical equipment purchases
  terms: [medical equipment, infusion pump, electrical safety testing, device maintenance, equipment lifecycle, cbet, htm, iec 62353, biomed, medical device management, patient monitor, defibrillator testing, device recall, imaging service, aami, equipment library, ventilator repair, medical device integration]
  buys: [medical equipment, equipment servicing, asset tracking]

- id: clinical-manager
  name: Clinical services manager
  plural: clinical services managers
  near: [nurse-manager, hospital-administrator, medical-director, practice-manager]
  titles: [clinical services manager, clinical manager, clinical director, clinical team leader, head of therapies, director of clinical services, clinical services director]
  at:
    - { industries: [healthcare], titles: [clinical lead, director of health services], areas: [telehealth, virtual care, therapies, wound care, trauma program, transplant services, allied health] }
  industries: [healthcare]
  duty: run a clinical department and its staff
  terms: [clinical supervision, multidisciplinary team, care pathway, clinician productivity, service specification, caseload allocation, clinical staffing, clinical protocol, patient outcomes, skill mix, clinical standards, referral pathway, clinic capacity, plan of care, carf, clinical policy, care model, clinical team]
  buys: [clinical software, telehealth platform, medical supplies, clinical training]
