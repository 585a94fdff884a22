# Physicians who specialise in one field of medicine.
- id: cardiologist
  name: Cardiologist
  plural: cardiologists
  is: doctor
  near: [internist, surgeon, cardiac-physiologist]
  titles: [cardiologist, interventional cardiologist, electrophysiologist, heart doctor, heart specialist, pediatric cardiologist, paediatric cardiologist, cardiólogo, cardióloga, cardiologue, kardiologe, cardiologista, cardioloog]
  areas: [cardiology, cardiovascular medicine, cardiac electrophysiology]
  duty: diagnose and treat heart disease
  terms: [heart failure, arrhythmia, atrial fibrillation, stent, cardiac, heart disease, ecg, echocardiography, angioplasty, cath lab, pacemaker, tavr, heart attack, coronary, hypertension, cardiomyopathy, palpitation, heart valve, holter, structural heart]
  buys: [cardiac devices, ecg monitors]

- id: oncologist
  name: Oncologist
  plural: oncologists
  is: doctor
  near: [haematologist, radiologist, palliative-care-doctor]
  titles: [oncologist, medical oncologist, radiation oncologist, clinical oncologist, surgical oncologist, cancer doctor, cancer specialist, hematologist oncologist, pediatric oncologist, oncólogo, oncologue, onkologe, oncologista]
  areas: [oncology, radiation oncology, medical oncology]
  duty: diagnose cancer and plan its treatment
  terms: [cancer, chemotherapy, immunotherapy, tumour, radiotherapy, lymphoma, breast cancer, lung cancer, solid tumour, tumor board, targeted therapy, metastatic, checkpoint inhibitor, sarcoma, cancer treatment, prostate cancer, survivorship, chemo, colorectal cancer]
  buys: [cancer diagnostics, genomic testing]

- id: haematologist
  name: Haematologist
  plural: haematologists
  is: doctor
  near: [oncologist]
  titles: [haematologist, hematologist, haemato oncologist]
  areas: [haematology, hematology, transfusion medicine]
  duty: treat disorders and cancers of the blood
  terms: [leukaemia, leukemia, sickle cell, anaemia, bone marrow, myeloma, haemophilia, thalassaemia, thrombosis, anticoagulation, stem cell transplant, car t, blood cancer, blood disorder, bleeding disorder, lymphoma, myelodysplastic, blood clot, apheresis]

- id: neurologist
  name: Neurologist
  plural: neurologists
  is: doctor
  near: [neurosurgeon, neuroscientist]
  titles: [neurologist, stroke physician, epileptologist, clinical neurophysiologist, child neurologist, neurólogo, neurologue, neurologe, neurologista]
  areas: [neurology, stroke medicine]
  duty: treat disorders of the brain and nerves
  terms: [stroke, epilepsy, parkinson, multiple sclerosis, migraine, alzheimer, seizure, movement disorder, neuropathy, headache clinic, emg, thrombolysis, motor neurone, neuromuscular, memory clinic, tremor, eeg, myasthenia, lumbar puncture]

- id: paediatrician
  name: Paediatrician
  plural: paediatricians
  is: doctor
  near: [general-practitioner]
  titles: [paediatrician, pediatrician, neonatologist, children's doctor, child specialist, paediatric registrar, pediatric resident, consultant paediatrician, pediatric hospitalist, pediatra, pédiatre, kinderarzt, kinderärztin, kinderarts]
  areas: [paediatrics, pediatrics, neonatology, peds, paeds]
  duty: treat babies, children and teenagers
  terms: [child health, newborn, childhood vaccination, developmental delay, premature baby, well child, nicu, adolescent medicine, faap, mrcpch, infant feeding, sick child, growth chart, bronchiolitis, childhood asthma, failure to thrive, colic, neonatal]

- id: gynaecologist
  name: Gynaecologist
  plural: gynaecologists
  is: doctor
  near: [midwife]
  titles: [gynaecologist, gynecologist, obstetrician, ob gyn, obgyn, obstetrician and gynaecologist, obstetrician gynecologist, perinatologist, urogynecologist, fertility specialist, fertility doctor, reproductive endocrinologist, ginecólogo, ginecóloga, gynécologue, frauenarzt, frauenärztin, ginecologista, gynaecoloog]
  areas: [obstetrics, gynaecology, gynecology, maternal fetal medicine, reproductive medicine]
  industries: [fertility]
  duty: care for pregnancy and women's reproductive health
  terms: [pregnancy, women's health, menopause, endometriosis, ivf, caesarean, hysterectomy, colposcopy, pcos, fibroid, high risk pregnancy, infertility, egg freezing, contraception, pap smear, hysteroscopy, preeclampsia, mrcog, facog]

- id: anaesthetist
  name: Anaesthetist
  plural: anaesthetists
  is: doctor
  near: [intensivist]
  titles: [anaesthetist, anesthesiologist, anaesthesiologist, anesthetist, pain physician, pain specialist, anaesthetic registrar, anestesista, anesthésiste, anästhesist, anestesiólogo]
  areas: [anesthesiology, anaesthetics, anaesthesia, anesthesia, pain medicine]
  duty: keep patients safe and free of pain in surgery
  terms: [sedation, airway management, nerve block, chronic pain, epidural, general anaesthetic, regional anaesthesia, intubation, frca, pre op assessment, tiva, spinal block, pain clinic, perioperative medicine, difficult airway, propofol, pain management, spinal cord stimulation]
  buys: [anaesthesia machines]

- id: intensivist
  name: Intensivist
  plural: intensivists
  is: doctor
  near: [anaesthetist, emergency-physician]
  titles: [intensivist, critical care physician, icu doctor, icu physician, icu consultant, intensive care consultant]
  areas: [critical care medicine, intensive care medicine]
  duty: treat the sickest patients in intensive care
  terms: [ventilation, sepsis, ecmo, organ support, critical care, ards, septic shock, icu, vasopressor, central line, multi organ failure, haemodynamic, life support, neurocritical, crrt, fficm, critically ill, tracheostomy]

- id: emergency-physician
  name: Emergency physician
  plural: emergency physicians
  is: doctor
  near: [intensivist, paramedic]
  titles: [emergency physician, emergency doctor, er doctor, er physician, emergency room physician, emergency room doctor, a&e doctor, a&e consultant, emergency medicine physician, urgent care physician, casualty medical officer, notarzt, urgentiste, ed physician, ed consultant, jefe de urgencias, urgenciólogo]
  areas: [emergency medicine]
  duty: treat sudden illness and injury
  terms: [resuscitation, trauma care, emergency department, urgent care, atls, resus, facep, frcem, major trauma, pocus, emergency room, overdose, fast track er, trauma bay, acute presentation, rapid sequence intubation, minor injury, patient triage]

- id: radiologist
  name: Radiologist
  plural: radiologists
  is: doctor
  near: [radiographer]
  titles: [radiologist, interventional radiologist, neuroradiologist, nuclear medicine physician, teleradiologist, radiólogo, radiologue, radiologe, radioloog]
  areas: [diagnostic radiology, interventional radiology, radiology]
  duty: read scans to diagnose disease
  leads: lead imaging services and choose their systems
  terms: [medical imaging, mri, ct scan, pacs, mammography, teleradiology, frcr, image interpretation, breast imaging, neuroradiology, embolisation, image guided biopsy, cross sectional imaging, dicom, radiology reporting, angiography, bi rads, pet ct, read scans]
  buys: [imaging software, radiology ai]

- id: pathologist
  name: Pathologist
  plural: pathologists
  is: doctor
  near: [medical-laboratory-scientist]
  titles: [pathologist, histopathologist, cytopathologist, forensic pathologist, dermatopathologist, medical examiner]
  areas: [pathology, histopathology]
  duty: diagnose disease from tissue and lab samples
  terms: [biopsy, histology, autopsy, digital pathology, cytology, immunohistochemistry, frozen section, surgical pathology, frcpath, whole slide imaging, post mortem examination, molecular pathology, anatomic pathology, tumour grading, grossing, fine needle aspiration, haematopathology, cause of death]
  buys: [digital pathology, slide scanners]

- id: dermatologist
  name: Dermatologist
  plural: dermatologists
  is: doctor
  near: [plastic-surgeon, general-practitioner]
  titles: [dermatologist, skin doctor, mohs surgeon, cosmetic dermatologist, aesthetic doctor, aesthetic physician, dermatólogo, dermatóloga, dermatologue, hautarzt, dermatologista]
  areas: [dermatology, aesthetic medicine]
  duty: treat conditions of the skin, hair and nails
  terms: [eczema, psoriasis, acne, melanoma, skin cancer, mole check, dermoscopy, rosacea, hair loss, skin rash, dermatitis, botox, dermal filler, vitiligo, phototherapy, skin condition, mohs, patch testing]
  buys: [aesthetic lasers, dermatoscopes]

- id: ophthalmologist
  name: Ophthalmologist
  plural: ophthalmologists
  is: doctor
  near: [optometrist]
  titles: [ophthalmologist, eye surgeon, eye doctor, retina specialist, ophthalmic surgeon, cataract surgeon, oftalmólogo, ophtalmologue, augenarzt, oculista, oogarts]
  areas: [ophthalmology]
  duty: treat eye disease and operate on eyes
  terms: [cataract, glaucoma, retina, lasik, macular degeneration, eye surgery, vitrectomy, cornea, diabetic retinopathy, intravitreal, phaco, oculoplastic, strabismus, intraocular lens, refractive surgery, uveitis, keratoconus, vision loss]
  buys: [intraocular lenses, retinal imaging]

- id: gastroenterologist
  name: Gastroenterologist
  plural: gastroenterologists
  is: doctor
  near: [internist, dietitian]
  titles: [gastroenterologist, hepatologist, endoscopist, gi doctor, gi physician]
  areas: [gastroenterology, hepatology]
  duty: treat diseases of the gut and liver
  terms: [colonoscopy, endoscopy, crohn, ibd, ibs, liver disease, ulcerative colitis, ercp, acid reflux, gerd, cirrhosis, fatty liver, hepatitis, coeliac, gastroscopy, pancreatitis, bowel screening, digestive disease, polyp]
  buys: [endoscopes]

- id: endocrinologist
  name: Endocrinologist
  plural: endocrinologists
  is: doctor
  near: [dietitian, internist]
  titles: [endocrinologist, diabetologist, diabetes specialist, obesity physician]
  areas: [endocrinology, obesity medicine]
  duty: treat diabetes and hormone disorders
  terms: [diabetes, thyroid, insulin, obesity, glucose monitoring, glp 1, hba1c, pituitary, adrenal, hormone disorder, insulin pump, cgm, hashimoto, metabolic syndrome, hypothyroidism, pcos, osteoporosis, testosterone deficiency]
  buys: [glucose monitors, insulin pumps]

- id: pulmonologist
  name: Pulmonologist
  plural: pulmonologists
  is: doctor
  near: [respiratory-therapist, intensivist, internist]
  titles: [pulmonologist, respiratory physician, chest physician, respirologist, lung specialist, sleep physician, respiratory consultant, pneumologue, neumólogo, pneumologist]
  areas: [pulmonology, respiratory medicine, pulmonary medicine, sleep medicine]
  duty: treat lung and breathing disorders
  terms: [asthma, copd, sleep apnea, bronchoscopy, cystic fibrosis, lung disease, pulmonary fibrosis, pulmonary hypertension, ebus, emphysema, pleural, bronchiectasis, chronic cough, lung nodule, breathlessness, pneumonia, inhaler, insomnia]

- id: nephrologist
  name: Nephrologist
  plural: nephrologists
  is: doctor
  near: [urologist, internist]
  titles: [nephrologist, renal physician, kidney specialist, kidney doctor, renal consultant]
  areas: [nephrology, renal medicine]
  duty: treat kidney disease and oversee dialysis
  terms: [dialysis, kidney disease, kidney transplant, ckd, renal failure, haemodialysis, hemodialysis, peritoneal dialysis, acute kidney injury, glomerulonephritis, esrd, proteinuria, renal biopsy, polycystic kidney, kidney failure, nephrotic, creatinine, renal replacement]
  buys: [dialysis equipment]

- id: urologist
  name: Urologist
  plural: urologists
  is: surgeon
  near: [nephrologist]
  titles: [urologist, urological surgeon, andrologist]
  areas: [urology]
  duty: treat the urinary tract and the prostate
  terms: [prostate, kidney stone, bladder, incontinence, vasectomy, prostatectomy, cystoscopy, bph, erectile dysfunction, lithotripsy, turp, male infertility, urodynamics, urinary tract, nephrectomy, prostate cancer, ureteroscopy, testicular]

- id: ent-surgeon
  name: ENT surgeon
  plural: ENT surgeons
  is: surgeon
  near: [audiologist]
  titles: [ent surgeon, otolaryngologist, otorhinolaryngologist, ent specialist, ent doctor, ent consultant, head and neck surgeon]
  areas: [otolaryngology, ear nose and throat]
  duty: treat the ear, nose and throat
  terms: [sinus, tonsil, cochlear implant, larynx, tinnitus, tonsillectomy, septoplasty, grommet, ear infection, vertigo, snoring, adenoid, nasal polyp, otology, rhinology, vocal cord, thyroidectomy, sinusitis]

- id: rheumatologist
  name: Rheumatologist
  plural: rheumatologists
  is: doctor
  near: [allergist, internist]
  titles: [rheumatologist]
  areas: [rheumatology]
  duty: treat arthritis and autoimmune disease
  terms: [arthritis, lupus, gout, autoimmune, osteoporosis, rheumatoid, psoriatic arthritis, ankylosing spondylitis, vasculitis, fibromyalgia, scleroderma, sjogren, dmard, joint injection, connective tissue disease, polymyalgia, myositis, joint pain]

- id: allergist
  name: Allergist
  plural: allergists
  is: doctor
  near: [dermatologist, pulmonologist]
  titles: [allergist, clinical immunologist, allergy specialist, allergist immunologist]
  areas: [allergy and immunology]
  duty: diagnose and treat allergies
  terms: [allergy, anaphylaxis, food allergy, hay fever, immunodeficiency, skin prick, peanut allergy, urticaria, allergy shot, desensitisation, oral food challenge, allergic rhinitis, drug allergy, epipen, angioedema, mast cell, allergy testing, venom allergy]

- id: infectious-disease-physician
  name: Infectious disease physician
  plural: infectious disease physicians
  is: doctor
  near: [epidemiologist, infection-preventionist, microbiologist]
  titles: [infectious disease physician, infectious disease specialist, infectious disease doctor, infectious disease consultant, hiv physician, consultant microbiologist]
  areas: [tropical medicine, travel medicine, infectious disease]
  duty: treat serious and unusual infections
  terms: [antimicrobial stewardship, hiv, tuberculosis, malaria, antibiotic resistance, opat, lyme disease, dengue, endocarditis, long covid, antiretroviral, hepatitis, travel vaccine, fungal infection, osteomyelitis, c diff, tropical disease, bloodstream infection]

- id: geriatrician
  name: Geriatrician
  plural: geriatricians
  is: doctor
  near: [palliative-care-doctor, internist]
  titles: [geriatrician, geriatric physician, elderly care physician]
  areas: [geriatrics, geriatric medicine]
  duty: treat frail and older patients
  terms: [frailty, dementia, falls prevention, polypharmacy, delirium, geriatric assessment, memory clinic, orthogeriatrics, elderly patient, cognitive decline, sarcopenia, deprescribing, healthy ageing, multimorbidity, older patient, alzheimer, falls clinic, mental capacity]

- id: palliative-care-doctor
  name: Palliative care doctor
  plural: palliative care doctors
  is: doctor
  near: [geriatrician, oncologist]
  titles: [palliative care doctor, palliative care physician, hospice physician, palliative care consultant, hospice doctor]
  areas: [palliative medicine, palliative care]
  duty: ease the symptoms of life-limiting illness
  terms: [hospice care, symptom control, advance care planning, pain relief, terminal illness, goals of care, syringe driver, advance directive, comfort care, serious illness, dying patient, cancer pain, life limiting, bereavement, dnacpr, supportive care, polst, end of life care]

- id: sports-physician
  name: Sports physician
  plural: sports physicians
  is: doctor
  near: [physiotherapist, orthopaedic-surgeon]
  titles: [sports physician, sports doctor, team doctor, team physician, club doctor, sports medicine physician, physiatrist, rehabilitation physician]
  areas: [sports medicine, sport and exercise medicine, physical medicine and rehabilitation, rehabilitation medicine]
  at:
    - { industries: [sports-teams], titles: [head of medical] }
  duty: treat injuries and restore physical function
  terms: [concussion, sports injury, return to play, musculoskeletal medicine, tendinopathy, prp injection, running injury, overuse injury, stress fracture, pre participation, shockwave therapy, ultrasound guided injection, athlete health, pitchside, exercise medicine, spasticity, spinal cord injury, hamstring]
