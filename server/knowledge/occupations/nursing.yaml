# Nurses, midwives and the clinicians who work beside them.
- id: nurse
  name: Nurse
  plural: nurses
  near: [healthcare-assistant, midwife]
  titles: [nurse, registered nurse, rn, rgn, staff nurse, charge nurse, enrolled nurse, licensed practical nurse, licensed vocational nurse, lpn, lvn, bsn, travel nurse, practice nurse, clinical nurse, nurse specialist, clinical nurse specialist, nurse consultant, nursing officer, nursing associate, pediatric nurse, paediatric nurse, oncology nurse, dialysis nurse, research nurse, nurse navigator, infirmier, infirmière, enfermera, krankenschwester, pflegefachkraft, verpleegkundige, enfermero, infermiera, infermiere, enfermeira, enfermeiro, krankenpfleger, krankenpflegerin, gesundheits und krankenpfleger, rpn, mds coordinator, wound care specialist, stroke coordinator, transplant coordinator, rnfa, nursing staff]
  areas: [nursing]
  at:
    - { industries: [hospitals], titles: [sister, cns] }
  industries: [healthcare]
  duty: care for patients and give their treatment
  leads: lead nursing teams and set care standards
  terms: [bedside care, patient care, medication administration, wound care, care plan, nclex, med surg, iv therapy, cannulation, nmc, telemetry unit, patient education, medication round, catheter care, post op care, nursing care, patient assessment, tissue viability, shift handover]

- id: nurse-manager
  name: Nurse manager
  plural: nurse managers
  is: nurse
  near: [hospital-administrator]
  titles: [nurse manager, nurse leader, nurse executive, nursing manager, nurse unit manager, nursing supervisor, nurse supervisor, ward manager, ward sister, nursing sister, matron, nursing superintendent, head nurse, clinical nurse manager, assistant director of nursing, adon, nursing director, pflegedienstleitung, pflegedienstleiter, stationsleitung, pflegedirektor, cadre de santé, supervisora de enfermería, jefa de enfermería, caposala, nurse director, cath lab manager, icu manager, nicu manager, ed manager, nurse in charge]
  heads: [chief nursing officer, cno, chief nurse, director of nursing, head of nursing, vp nursing, vp of nursing, chief nursing executive]
  areas: [patient care, nursing operations, nursing services]
  at:
    - { industries: [hospitals, senior-care], titles: [don, unit manager, house supervisor, patient care services] }
    - { industries: [hospitals], areas: [critical care, intensive care, med surg, inpatient services] }
    - { industries: [senior-care], titles: [wellness director, director of wellness, health and wellness director, resident care director, clinical lead] }
  duty: run nursing teams, rotas and care standards
  leads: own the nursing budget and staffing levels
  terms: [nurse staffing, safe staffing, nurse retention, ward management, rostering, nursing workforce, nurse patient ratio, shared governance, nursing practice, agency spend, nurse sensitive, skill mix, ndnqi, nea bc, float pool, ward accreditation, nurse staffing budget, patient acuity, magnet designation]
  buys: [nurse scheduling, nurse call system, agency nurses, patient monitoring, wound care products, clinical supplies, scrubs]

- id: advanced-practitioner
  name: Nurse practitioner
  plural: nurse practitioners
  is: nurse
  near: [physician-assistant, doctor, general-practitioner]
  titles: [nurse practitioner, np, aprn, fnp, arnp, family nurse practitioner, advanced nurse practitioner, advanced practice nurse, advanced practice provider, advanced clinical practitioner, nurse prescriber, nurse anesthetist, crna, dnp, acnp, agnp, whnp, cpnp]
  areas: [advanced practice]
  duty: assess patients, diagnose and prescribe
  terms: [independent prescribing, advanced assessment, minor illness, chronic disease, scope of practice, prescriptive authority, non medical prescribing, aanp, patient panel, collaborative practice, agacnp, same day appointment, walk in clinic, wellness visit, v300, acute visit, nurse led clinic, diagnose and treat]
  buys: [clinical decision support, ai scribe]

- id: physician-assistant
  name: Physician assistant
  plural: physician assistants
  near: [advanced-practitioner, doctor]
  titles: [physician assistant, physician associate, pa c, clinical officer, anaesthesia associate]
  industries: [healthcare]
  duty: examine and treat patients alongside doctors
  terms: [history taking, physical examination, suturing, minor procedures, patient assessment, nccpa, pance, first assist, supervising physician, laceration repair, pre op clearance, aapa, splinting, clerking, incision and drainage, acute visit, physician extender, inpatient rounding]

- id: critical-care-nurse
  name: Critical care nurse
  plural: critical care nurses
  is: nurse
  near: [intensivist]
  titles: [critical care nurse, icu nurse, icu rn, intensive care nurse, nicu nurse, neonatal nurse, picu nurse, emergency nurse, er nurse, emergency room nurse, a&e nurse, trauma nurse, flight nurse, triage nurse, ccrn, ed nurse, ed rn, er rn, itu nurse, nicu rn]
  duty: nurse critically ill and injured patients
  terms: [critical care, ventilator, acls, resuscitation, icu, arterial line, crrt, code blue, rapid response team, tncc, titrating drips, high acuity, haemodynamic, ecmo, nicu, step down unit, intubated patient, patient triage]

- id: theatre-nurse
  name: Theatre nurse
  plural: theatre nurses
  is: nurse
  near: [surgical-technologist]
  titles: [theatre nurse, operating room nurse, perioperative nurse, scrub nurse, surgical nurse, circulating nurse, recovery nurse, pacu nurse, cnor, operating room manager, operating theatre manager]
  areas: [perioperative services, surgical services, periop, perioperative]
  at:
    - { industries: [hospitals], titles: [theatre manager, theatre] }
  duty: care for patients before, in and after surgery
  leads: run the operating theatres and their supplies
  terms: [perioperative, sterile field, operating room, theatre list, surgical count, pacu, aorn, scrub and circulate, surgical checklist, block scheduling, theatre utilisation, day surgery, preference card, or turnover, post anaesthesia, pre op, patient positioning, surgical site]
  buys: [surgical supplies, operating room equipment]

- id: community-nurse
  name: Community nurse
  plural: community nurses
  is: nurse
  near: [care-manager]
  titles: [community nurse, district nurse, home health nurse, visiting nurse, health visitor, public health nurse, school nurse, hospice nurse, palliative care nurse, occupational health nurse, community matron]
  duty: care for people at home, at school or at work
  terms: [home visit, community nursing, home health, wound care, health screening, leg ulcer, housebound, oasis assessment, compression bandaging, syringe driver, catheter care, district nursing, health visiting, school health, hospital at home, virtual ward, home infusion, hospice care]

- id: mental-health-nurse
  name: Mental health nurse
  plural: mental health nurses
  is: nurse
  near: [psychiatrist, therapist]
  titles: [mental health nurse, psychiatric nurse, rmn, pmhnp, psychiatric nurse practitioner, community psychiatric nurse, learning disability nurse]
  industries: [mental-health]
  duty: nurse people through mental illness and crisis
  terms: [crisis intervention, de escalation, psychiatric care, mental health act, recovery plan, camhs, depot injection, crisis team, suicide prevention, self harm, inpatient psych, forensic mental health, clozapine, therapeutic observation, assertive outreach, restrictive practice, severe mental illness, milieu therapy]

- id: nurse-educator
  name: Nurse educator
  plural: nurse educators
  is: nurse
  near: [professor]
  titles: [nurse educator, clinical educator, clinical nurse educator, nursing instructor, nurse tutor, practice development nurse, practice educator, nursing lecturer]
  areas: [nursing education, clinical education]
  duty: train nurses and keep their skills current
  terms: [preceptorship, clinical simulation, clinical competency, nurse residency, clinical placement, osce, nursing student, clinical skills, sim lab, nursing curriculum, nclex prep, skills lab, in service education, new grad nurse, preceptor, practice assessor, nursing orientation, competency validation]
  buys: [simulation manikins, clinical training]

- id: midwife
  name: Midwife
  plural: midwives
  near: [nurse, gynaecologist, doula]
  titles: [midwife, midwives, nurse midwife, cnm, community midwife, labor and delivery nurse, hebamme, sage femme, matrona, ostetrica, verloskundige, parteira]
  areas: [midwifery, maternity services]
  industries: [healthcare]
  duty: care for mothers through pregnancy and birth
  terms: [antenatal, postnatal, childbirth, prenatal, home birth, maternity care, labour ward, intrapartum, water birth, birth centre, fetal monitoring, ctg, delivering babies, pregnancy, breastfeeding, perinatal, delivery suite, newborn check, vbac]

- id: doula
  name: Doula
  plural: doulas
  near: [midwife]
  titles: [doula, lactation consultant, ibclc, childbirth educator, antenatal teacher, breastfeeding counsellor, maternity nurse, infant sleep consultant, baby sleep consultant]
  duty: support parents around birth and feeding
  terms: [breastfeeding, birth plan, postpartum, hypnobirthing, newborn care, birth support, tongue tie, fourth trimester, lamaze, antenatal class, milk supply, infant sleep, new mother, birth partner, lactation, babywearing, labour support, baby latch]

- id: healthcare-assistant
  name: Healthcare assistant
  plural: healthcare assistants
  near: [nurse, care-worker]
  titles: [healthcare assistant, health care assistant, nursing assistant, certified nursing assistant, cna, nurse aide, nursing aide, medical assistant, patient care technician, patient care assistant, healthcare support worker, assistant in nursing, orderly, hospital porter, ward boy, phlebotomist, auxiliar de enfermería, pflegehelfer, aide soignant]
  at:
    - { industries: [healthcare], titles: [hca, cma, pct, porter] }
  industries: [healthcare]
  duty: help patients and take routine measurements
  terms: [vital signs, personal care, blood draw, venepuncture, patient transport, phlebotomy, rooming patients, bed making, toileting, patient hygiene, bed bath, specimen collection, care certificate, feeding patients, fluid chart, patient transfer, taking vitals, bathing and dressing]

- id: infection-preventionist
  name: Infection preventionist
  plural: infection preventionists
  near: [nurse, epidemiologist]
  titles: [infection preventionist, infection control nurse, infection prevention nurse, infection control practitioner]
  areas: [infection control, infection prevention]
  industries: [healthcare]
  duty: stop infections spreading in care settings
  terms: [hand hygiene, hospital acquired infection, mrsa, disinfection, isolation precautions, clabsi, cauti, nhsn, c diff, surgical site infection, apic, outbreak management, fit testing, hai surveillance, aseptic technique, legionella, antimicrobial stewardship, contact precautions]
  buys: [disinfectants, disinfection systems, hand hygiene monitoring]
