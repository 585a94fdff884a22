# Healthcare: those who treat and care for people and animals, and their suppliers.
- id: healthcare
  name: Healthcare
  one: a healthcare organisation
  field: healthcare
  near: [life-sciences]
  names: [healthcare, health care, healthcare provider, health sector, health services, hospitals and health care, medical field, healthcare industry, health care and social assistance]
  cues: [healthcare, health care, health, medical, health services, salud, sante, saude, gesundheit, zorg]
  hints: [care, med, wellness]
  terms: [patient, clinical, hipaa, patient care, medical record, chronic disease, reimbursement, diabetes, care pathway, clinician]
  buyers: [hospital-administrator, practice-manager, procurement]

- id: hospitals
  name: Hospitals
  parent: healthcare
  one: a hospital or health system
  field: hospital care
  near: [clinics]
  names: [hospitals, health system, hospital system, hospital group, nhs trust, nhs, medical center, academic medical center, acute trust, general medical and surgical hospitals, healthcare system]
  cues: [hospital, medical center, infirmary, health system, healthcare system, nhs, nhs trust, nhs foundation trust, foundation trust, university hospital, university medical center, university health, health board, health network, local health district, regional health, memorial health, cancer center, klinikum, krankenhaus, universitatsklinikum, hopital, centre hospitalier, chu, ospedale, ziekenhuis, sjukhus, sykehus, szpital, hastanesi, spital, rumah sakit]
  hints: [health, memorial, mercy, regional]
  terms: [inpatient, acute care, icu, emergency department, operating room, hospital ward, patient flow, discharge planning, readmission, infection control, bed management, sepsis, patient safety]
  buyers: [hospital-administrator, procurement, it]

- id: clinics
  name: Clinics
  parent: healthcare
  one: a clinic or medical practice
  field: outpatient care
  near: [hospitals]
  names: [clinics, medical practice, medical clinic, physician practice, physician group, doctors office, outpatient clinic, outpatient care centers, private clinic, urgent care, surgery center, ambulatory care, offices of physicians]
  cues: [clinic, clinica, clinique, klinik, kliniek, polyclinic, medical group, medical associates, physicians, urgent care, surgery center, surgical associates, dermatology, cardiology, orthopedics, pediatrics, urology, gastroenterology, obgyn, ob gyn, plastic surgery, podiatry, audiology, hearing center, dialysis, anesthesia, womens health, medical practice]
  hints: [praxis, specialists, medicine, md]
  terms: [outpatient, patient appointment, medical billing, day surgery, patient intake, no show, referral letter, walk in, consultation room, copay]
  buyers: [practice-manager, doctor]

- id: primary-care
  name: Primary care
  parent: clinics
  one: a primary care practice
  field: primary care
  names: [primary care, gp practice, gp surgery, general practice, family practice, family medicine practice, community health center, fqhc, primary care practice]
  cues: [primary care, family medicine, family practice, general practice, gp surgery, health center, community health center, family health, family physicians, group practice, road surgery, street surgery, hausarzt, huisartsenpraktijk, centro de salud]
  hints: [surgery, doctors, medical practice]
  terms: [annual checkup, vaccination, repeat prescription, chronic disease management, preventive care, patient panel, health screening, triage, minor illness, continuity of care]
  buyers: [practice-manager, doctor]

- id: dental
  name: Dental practices
  parent: clinics
  one: a dental practice or group
  field: dental care
  names: [dental practices, dental, dentistry, dental clinic, dental office, dental group, dental surgery, dso, dental service organization, offices of dentists, orthodontic practice]
  cues: [dental, dentistry, dentists, orthodontics, orthodontist, endodontics, periodontics, oral surgery, dds, dmd, dental clinic, dental surgery, clinica dental, zahnarzt, zahnarztpraxis, dentaire, odontologia, tandarts]
  hints: [smile, tooth, teeth, ortho]
  terms: [dental implant, clear aligner, braces, root canal, teeth whitening, denture, oral hygiene, veneers, intraoral scanner, oral health, dental crown]
  buyers: [dentist, practice-manager]

- id: physiotherapy
  name: Physiotherapy clinics
  parent: clinics
  one: a physical therapy or rehabilitation clinic
  field: physical rehabilitation
  names: [physiotherapy clinics, physio clinic, physical therapy clinic, physiotherapy practice, physical therapy practice, rehab clinic, chiropractic clinic, physical occupational and speech therapists, sports medicine clinic]
  cues: [physiotherapy, physio, physical therapy, chiropractic, osteopathy, sports medicine, physiotherapie, fisioterapia, fysiotherapie, physiotherapy clinic, physio clinic, occupational therapy, speech therapy]
  hints: [rehab, rehabilitation, spine, movement]
  terms: [musculoskeletal, back pain, sports injury, manual therapy, exercise prescription, dry needling, post operative rehab, gait, pelvic floor, range of motion]
  buyers: [practice-manager]

- id: optometry
  name: Eye care
  parent: clinics
  one: an eye care practice
  field: eye care
  names: [eye care, optometry, eyecare, opticians, optometry practice, eye clinic, optical practice, optical retail]
  cues: [optometry, optometrists, opticians, eye care, eyecare, eye clinic, eye center, vision center, vision care, ophthalmology, eye associates, optica, optik]
  hints: [eye, vision, optical]
  terms: [eye exam, contact lens, eyeglasses, spectacles, lasik, cataract, glaucoma, myopia, retinal imaging, dry eye]
  buyers: [practice-manager]

- id: fertility
  name: Fertility clinics
  parent: clinics
  one: a fertility clinic
  field: fertility care
  names: [fertility clinics, fertility, ivf clinic, reproductive medicine, fertility center]
  cues: [fertility, ivf, reproductive medicine, fertility clinic, kinderwunsch, fertilidad]
  hints: [reproductive, conceive]
  terms: [ivf, egg freezing, embryo, iui, sperm donor, surrogacy, infertility, embryology, ovulation, egg donation]
  buyers: [practice-manager, doctor]

- id: mental-health
  name: Mental health
  parent: healthcare
  one: a mental health provider
  field: mental health care
  near: [clinics]
  names: [mental health, mental health care, behavioral health, therapy practice, counseling practice, counselling service, addiction treatment, psychiatric hospital, psychology practice]
  cues: [mental health, behavioral health, counseling, psychotherapy, psychology, psychological, psychiatry, psychiatric, recovery center, addiction, treatment center, aba]
  hints: [therapy, mind, recovery, wellbeing]
  terms: [anxiety, depression, cbt, talk therapy, substance use, trauma therapy, eating disorder, suicide prevention, adhd, autism, employee assistance program]
  buyers: [practice-manager]

- id: senior-care
  name: Senior care
  parent: healthcare
  one: a care home or senior living provider
  field: care for older people
  near: [home-care]
  names: [senior care, care home, nursing home, senior living, assisted living, aged care, elder care, eldercare, elderly care, long term care, retirement community, retirement home, skilled nursing facility, nursing homes and residential care facilities, services for the elderly and disabled]
  cues: [senior living, assisted living, care home, nursing home, aged care, retirement village, retirement community, retirement living, memory care, skilled nursing, nursing and rehabilitation, residential care, rest home, senior care, elder care, pflegeheim, ehpad, seniorenheim, post acute]
  hints: [manor, lodge, care, senior]
  terms: [dementia, memory care, fall prevention, older adults, independent living, respite care, resident care, aging, ageing, cqc inspection, alzheimer]
  buyers: [operations, nurse, procurement]

- id: home-care
  name: Home care
  parent: healthcare
  one: a home care or hospice provider
  field: care at home
  near: [senior-care]
  names: [home care, homecare, home health, home health care services, home health agency, domiciliary care, in home care, hospice, disability services, ndis provider]
  cues: [home care, homecare, home health, home healthcare, hospice, visiting nurse, caregivers, domiciliary, care at home, pflegedienst, thuiszorg, disability services, supported living]
  hints: [care, carers, companions]
  terms: [live in care, caregiver, personal care visit, palliative care, aging in place, visit verification, home visit, end of life, companionship, reablement]
  buyers: [operations, nurse]

- id: ambulance-services
  name: Ambulance services
  parent: healthcare
  one: an ambulance service
  field: emergency medical care
  near: [hospitals, fire-rescue]
  names: [ambulance services, emergency medical services, air ambulance, patient transport, ambulance company]
  cues: [ambulance, emergency medical services, county ems, paramedic services, medical transport, rettungsdienst, ambulance service nhs trust, ambulance service nhs foundation trust]
  hints: [ems, medevac]
  terms: [prehospital, defibrillator, stretcher, emergency dispatch, advanced life support, medevac, first aid, trauma response, cardiac arrest, blue light]
  buyers: [operations, fleet-manager, procurement]

- id: pharmacies
  name: Pharmacies
  parent: healthcare
  one: a pharmacy business
  field: pharmacy
  names: [pharmacies, drugstore, drug store, retail pharmacy, community pharmacy, pharmacy chain, chemist shop, specialty pharmacy]
  cues: [pharmacy, drugstore, drug store, chemist, apotheke, pharmacie, farmacia, apotheek, apotek, drogaria]
  hints: [rx, drug, apothecary]
  terms: [prescription, dispensing, over the counter, compounding, medication adherence, refill, blister pack, flu shot, medication review, controlled drugs]
  buyers: [pharmacist, retail-buyer]

- id: diagnostics
  name: Diagnostics
  parent: healthcare
  one: a diagnostics company or laboratory
  field: medical diagnostics
  near: [medical-devices, biotech]
  names: [diagnostics, medical lab, medical laboratory, clinical lab, pathology lab, imaging center, medical and diagnostic laboratories, in vitro diagnostics, ivd]
  cues: [diagnostics, pathology, radiology, medical imaging, clinical laboratories, medical laboratories, imaging center, dx, path labs]
  hints: [imaging, laboratories, lab]
  terms: [blood test, assay, pcr, biomarker, point of care test, genetic testing, mri, biopsy, rapid test, cancer screening, phlebotomy]
  buyers: [procurement, quality]

- id: health-tech
  name: Health tech
  parent: healthcare
  one: a health technology company
  field: digital health
  near: [software, medical-devices]
  names: [health tech, healthtech, digital health, health technology, healthcare technology, health it, healthcare it, healthcare software, telehealth, telemedicine, femtech, ehealth, digital therapeutics]
  cues: [healthtech, health tech, digital health, telehealth, telemedicine, health technologies, ehealth, medical software, health informatics, health ai]
  hints: [health, care, med, doc]
  terms: [electronic health record, ehr, emr, remote patient monitoring, patient portal, virtual care, fhir, clinical decision support, medical scribe, health app, revenue cycle]
  buyers: [engineering-leader, product-manager]

- id: medical-devices
  name: Medical devices
  parent: healthcare
  one: a medical device company
  field: medical devices
  near: [diagnostics, medical-supplies]
  names: [medical devices, medtech, med tech, medical technology, medical equipment manufacturing, medical device company, device maker]
  cues: [medical devices, medtech, medical technology, medical systems, medical instruments, medizintechnik, surgical instruments, implants, prosthetics, orthotics]
  hints: [medical, surgical, ortho, vascular, biomedical, neuro]
  terms: ["510 k", iso 13485, catheter, implant, stent, pacemaker, surgical robot, infusion pump, ventilator, hearing aid, ultrasound, glucose monitor, prosthesis, endoscope]
  buyers: [quality, engineer, procurement]

- id: medical-supplies
  name: Medical supplies
  parent: healthcare
  one: a medical supplier
  field: medical supply
  near: [medical-devices, pharmacies]
  names: [medical supplies, medical distributor, medical supplier, medical distribution, durable medical equipment, dme, pharmaceutical wholesaler, dental supplier, healthcare distributor, group purchasing organization, medical equipment]
  cues: [medical supply, medical equipment, surgical supply, dental supply, medical products, healthcare supplies, medical distributors, home medical, sanitatshaus]
  hints: [medical, mobility]
  terms: [ppe, exam gloves, syringe, wound dressing, wheelchair, medical consumables, hospital bed, incontinence products, scrubs, oxygen concentrator]
  buyers: [procurement, distributor]

- id: veterinary
  name: Veterinary practices
  parent: healthcare
  one: a veterinary practice or group
  field: veterinary care
  near: [pet-care]
  names: [veterinary practices, veterinary, vet practice, vet clinic, veterinary clinic, veterinary services, animal hospital, veterinary hospital, vet surgery, animal health]
  cues: [veterinary, vets, animal hospital, animal clinic, pet hospital, pet clinic, veterinary hospital, veterinary clinic, vet clinic, animal medical center, equine hospital, veterinary surgery, tierarzt, tierklinik, veterinaria, veterinaire, clinica veterinaria, dierenkliniek]
  hints: [animal, paws, pet]
  terms: [spay, neuter, pet vaccination, companion animal, small animal, large animal, flea and tick, herd health, microchipping, pet health]
  buyers: [veterinarian, practice-manager]

- id: public-health
  name: Public health
  parent: healthcare
  one: a public health body
  field: public health
  near: [government, aid-agencies]
  names: [public health, health department, public health agency, global health, health ministry, health authority]
  cues: [public health, health department, department of health, ministry of health, health authority, disease control, integrated care board, gesundheitsamt, ministerio de salud, global health]
  terms: [epidemiology, immunization, outbreak, disease surveillance, health equity, contact tracing, malaria, hiv, maternal health, health promotion, tuberculosis]
  buyers: [policy-maker, procurement]
