# Physicians who specialise in one field of medicine.
- id: cardiologist
  name: Cardiologist
  plural: cardiologists
  is: doctor
  titles: [cardiologist, interventional cardiologist, electrophysiologist, heart doctor, heart specialist, pediatric cardiologist, paediatric cardiologist]
  areas: [cardiology, cardiovascular medicine, cardiac electrophysiology]
  duty: diagnose and treat heart disease
  terms: [heart failure, arrhythmia, atrial fibrillation, stent, cardiac, heart disease, ecg]

- id: oncologist
  name: Oncologist
  plural: oncologists
  is: doctor
  near: [haematologist]
  titles: [oncologist, medical oncologist, radiation oncologist, clinical oncologist, surgical oncologist, cancer doctor, cancer specialist, hematologist oncologist, pediatric oncologist]
  areas: [oncology, radiation oncology, medical oncology]
  duty: diagnose cancer and plan its treatment
  terms: [cancer, chemotherapy, immunotherapy, tumour, radiotherapy, lymphoma]

- id: haematologist
  name: Haematologist
  plural: haematologists
  is: doctor
  near: [oncologist]
  titles: [haematologist, hematologist, haemato oncologist]
  areas: [haematology, hematology, transfusion medicine]
  duty: treat disorders and cancers of the blood
  terms: [leukaemia, leukemia, sickle cell, anaemia, bone marrow, myeloma]

- id: neurologist
  name: Neurologist
  plural: neurologists
  is: doctor
  near: [neurosurgeon, neuroscientist]
  titles: [neurologist, stroke physician, epileptologist, clinical neurophysiologist, child neurologist]
  areas: [neurology, stroke medicine]
  duty: treat disorders of the brain and nerves
  terms: [stroke, epilepsy, parkinson, multiple sclerosis, migraine, alzheimer]

- id: paediatrician
  name: Paediatrician
  plural: paediatricians
  is: doctor
  near: [general-practitioner]
  titles: [paediatrician, pediatrician, neonatologist, children's doctor, child specialist, paediatric registrar, pediatric resident, consultant paediatrician, pediatric hospitalist]
  areas: [paediatrics, pediatrics, neonatology]
  duty: treat babies, children and teenagers
  terms: [child health, newborn, childhood vaccination, developmental delay, premature baby]

- id: gynaecologist
  name: Gynaecologist
  plural: gynaecologists
  is: doctor
  near: [midwife]
  titles: [gynaecologist, gynecologist, obstetrician, ob gyn, obgyn, obstetrician and gynaecologist, obstetrician gynecologist, perinatologist, urogynecologist, fertility specialist, fertility doctor, reproductive endocrinologist]
  areas: [obstetrics, gynaecology, gynecology, maternal fetal medicine, reproductive medicine]
  duty: care for pregnancy and women's reproductive health
  terms: [pregnancy, women's health, menopause, endometriosis, ivf, caesarean]

- id: anaesthetist
  name: Anaesthetist
  plural: anaesthetists
  is: doctor
  near: [intensivist]
  titles: [anaesthetist, anesthesiologist, anaesthesiologist, anesthetist, pain physician, pain specialist, anaesthetic registrar]
  areas: [anesthesiology, anaesthetics, anaesthesia, anesthesia, pain medicine]
  duty: keep patients safe and free of pain in surgery
  terms: [sedation, airway management, nerve block, chronic pain, epidural]

- id: intensivist
  name: Intensivist
  plural: intensivists
  is: doctor
  near: [anaesthetist, emergency-physician]
  titles: [intensivist, critical care physician, icu doctor, icu physician, icu consultant, intensive care consultant]
  areas: [critical care medicine, intensive care medicine]
  duty: treat the sickest patients in intensive care
  terms: [ventilation, sepsis, ecmo, organ support, critical care]

- id: emergency-physician
  name: Emergency physician
  plural: emergency physicians
  is: doctor
  near: [intensivist, paramedic]
  titles: [emergency physician, emergency doctor, er doctor, er physician, emergency room physician, emergency room doctor, a&e doctor, a&e consultant, emergency medicine physician, urgent care physician, casualty medical officer]
  areas: [emergency medicine]
  duty: treat sudden illness and injury
  terms: [resuscitation, trauma care, triage, emergency department, urgent care]

- id: radiologist
  name: Radiologist
  plural: radiologists
  is: doctor
  near: [radiographer]
  titles: [radiologist, interventional radiologist, neuroradiologist, nuclear medicine physician, teleradiologist]
  areas: [diagnostic radiology, interventional radiology, radiology]
  duty: read scans to diagnose disease
  leads: lead imaging services and choose their systems
  terms: [medical imaging, mri, ct scan, pacs, mammography, teleradiology]
  buys: [imaging software, radiology ai]

- id: pathologist
  name: Pathologist
  plural: pathologists
  is: doctor
  near: [medical-laboratory-scientist]
  titles: [pathologist, histopathologist, cytopathologist, forensic pathologist, dermatopathologist, medical examiner]
  areas: [pathology, histopathology]
  duty: diagnose disease from tissue and lab samples
  terms: [biopsy, histology, autopsy, digital pathology, cytology]

- id: dermatologist
  name: Dermatologist
  plural: dermatologists
  is: doctor
  titles: [dermatologist, skin doctor, mohs surgeon, cosmetic dermatologist, aesthetic doctor, aesthetic physician]
  areas: [dermatology, aesthetic medicine]
  duty: treat conditions of the skin, hair and nails
  terms: [eczema, psoriasis, acne, melanoma, skin cancer]

- id: ophthalmologist
  name: Ophthalmologist
  plural: ophthalmologists
  is: doctor
  near: [optometrist]
  titles: [ophthalmologist, eye surgeon, eye doctor, retina specialist, ophthalmic surgeon, cataract surgeon]
  areas: [ophthalmology]
  duty: treat eye disease and operate on eyes
  terms: [cataract, glaucoma, retina, lasik, macular degeneration]

- id: gastroenterologist
  name: Gastroenterologist
  plural: gastroenterologists
  is: doctor
  titles: [gastroenterologist, hepatologist, endoscopist, gi doctor, gi physician]
  areas: [gastroenterology, hepatology]
  duty: treat diseases of the gut and liver
  terms: [colonoscopy, endoscopy, crohn, ibd, ibs, liver disease]

- id: endocrinologist
  name: Endocrinologist
  plural: endocrinologists
  is: doctor
  near: [dietitian]
  titles: [endocrinologist, diabetologist, diabetes specialist, obesity physician]
  areas: [endocrinology, obesity medicine]
  duty: treat diabetes and hormone disorders
  terms: [diabetes, thyroid, insulin, obesity, glucose monitoring]

- id: pulmonologist
  name: Pulmonologist
  plural: pulmonologists
  is: doctor
  near: [respiratory-therapist]
  titles: [pulmonologist, respiratory physician, chest physician, respirologist, lung specialist, sleep physician, respiratory consultant]
  areas: [pulmonology, respiratory medicine, pulmonary medicine, sleep medicine]
  duty: treat lung and breathing disorders
  terms: [asthma, copd, sleep apnea, bronchoscopy, cystic fibrosis]

- id: nephrologist
  name: Nephrologist
  plural: nephrologists
  is: doctor
  near: [urologist]
  titles: [nephrologist, renal physician, kidney specialist, kidney doctor, renal consultant]
  areas: [nephrology, renal medicine]
  duty: treat kidney disease and oversee dialysis
  terms: [dialysis, kidney disease, kidney transplant, ckd, renal failure]

- id: urologist
  name: Urologist
  plural: urologists
  is: surgeon
  near: [nephrologist]
  titles: [urologist, urological surgeon, andrologist]
  areas: [urology]
  duty: treat the urinary tract and the prostate
  terms: [prostate, kidney stone, bladder, incontinence, vasectomy]

- id: ent-surgeon
  name: ENT surgeon
  plural: ENT surgeons
  is: surgeon
  near: [audiologist]
  titles: [ent surgeon, otolaryngologist, otorhinolaryngologist, ent specialist, ent doctor, ent consultant, head and neck surgeon]
  areas: [otolaryngology, ear nose and throat]
  duty: treat the ear, nose and throat
  terms: [sinus, tonsil, cochlear implant, larynx, tinnitus]

- id: rheumatologist
  name: Rheumatologist
  plural: rheumatologists
  is: doctor
  near: [allergist]
  titles: [rheumatologist]
  areas: [rheumatology]
  duty: treat arthritis and autoimmune disease
  terms: [arthritis, lupus, gout, autoimmune, osteoporosis]

- id: allergist
  name: Allergist
  plural: allergists
  is: doctor
  titles: [allergist, clinical immunologist, allergy specialist, allergist immunologist]
  areas: [allergy and immunology]
  duty: diagnose and treat allergies
  terms: [allergy, anaphylaxis, food allergy, hay fever, immunodeficiency]

- id: infectious-disease-physician
  name: Infectious disease physician
  plural: infectious disease physicians
  is: doctor
  near: [epidemiologist]
  titles: [infectious disease physician, infectious disease specialist, infectious disease doctor, infectious disease consultant, hiv physician, consultant microbiologist]
  areas: [tropical medicine, travel medicine]
  duty: treat serious and unusual infections
  terms: [antimicrobial stewardship, hiv, tuberculosis, malaria, antibiotic resistance]

- id: geriatrician
  name: Geriatrician
  plural: geriatricians
  is: doctor
  near: [palliative-care-doctor]
  titles: [geriatrician, geriatric physician, elderly care physician]
  areas: [geriatrics, geriatric medicine]
  duty: treat frail and older patients
  terms: [frailty, dementia, falls prevention, polypharmacy, delirium]

- id: palliative-care-doctor
  name: Palliative care doctor
  plural: palliative care doctors
  is: doctor
  near: [geriatrician]
  titles: [palliative care doctor, palliative care physician, hospice physician, palliative care consultant, hospice doctor]
  areas: [palliative medicine, palliative care]
  duty: ease the symptoms of life-limiting illness
  terms: [end of life, hospice care, symptom control, advance care planning, pain relief]

- id: sports-physician
  name: Sports physician
  plural: sports physicians
  is: doctor
  near: [physiotherapist, orthopaedic-surgeon]
  titles: [sports physician, sports doctor, team doctor, team physician, club doctor, sports medicine physician, physiatrist, rehabilitation physician]
  areas: [sports medicine, sport and exercise medicine, physical medicine and rehabilitation, rehabilitation medicine]
  duty: treat injuries and restore physical function
  terms: [concussion, sports injury, return to play, musculoskeletal medicine, tendinopathy]
