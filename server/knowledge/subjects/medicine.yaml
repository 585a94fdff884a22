# Diseases, treatments and patient groups.
- name: cancer care
  terms: [cancer, oncology, oncologist, chemotherapy, tumor, radiotherapy, radiation therapy, asco, metastatic, carcinoma, cancer survivorship, esmo]
- name: breast cancer
  terms: [breast cancer, mammography, mastectomy, her2, brca, lumpectomy, breast screening, breast imaging, triple-negative, breast surgery, mammogram, breast oncology]
- name: blood disorders
  terms: [leukemia, leukaemia, lymphoma, myeloma, hematology, sickle cell, hemophilia, bone marrow transplant, thalassemia, transfusion, blood cancer, apheresis]
- name: heart disease
  terms: [cardiology, heart failure, cardiovascular, cardiac, heart disease, atrial fibrillation, cath lab, echocardiography, tavr, pacemaker, arrhythmia, coronary, ecg, hypertension]
- name: stroke and brain injury
  terms: [stroke rehabilitation, stroke care, stroke unit, stroke patients, stroke survivor, thrombectomy, brain injury, concussion, neurorehabilitation, aphasia, neurovascular, spinal cord injury]
- name: diabetes
  terms: [diabetes, diabetic, insulin, continuous glucose monitoring, cgm, hba1c, a1c, cdces, endocrinology, prediabetes, t1d, dexcom, blood sugar]
- name: obesity
  terms: [obesity, weight loss, glp-1, bariatric, semaglutide, ozempic, wegovy, weight management, metabolic health, tirzepatide, gastric sleeve, mounjaro]
- name: dementia
  terms: [dementia, alzheimer's, memory care, memory clinic, cognitive impairment, cognitive decline, amyloid, lewy body, frontotemporal, memory loss, lecanemab, admiral nurse]
- name: neurological disease
  terms: [parkinson's, multiple sclerosis, epilepsy, motor neurone disease, amyotrophic lateral sclerosis, huntington's disease, movement disorder, neurodegenerative, migraine, neurology, neuromuscular, seizure disorder]
- name: neurotechnology
  terms: [neuromodulation, deep brain stimulation, brain-computer interface, neurotech, eeg, neurostimulation, transcranial, spinal cord stimulation, neural implant, vagus nerve, neuroprosthetics, bioelectronic]
- name: lung disease
  terms: [asthma, copd, pulmonology, respiratory, cystic fibrosis, pulmonary, inhaler, spirometry, lung disease, mechanical ventilation, bronchoscopy, oxygen therapy]
- name: kidney disease
  terms: [kidney, dialysis, nephrology, renal, ckd, esrd, hemodialysis, peritoneal dialysis, nephrologist, davita, glomerular, kidney transplant]
- name: digestive disease
  terms: [gastroenterology, crohn's, ulcerative colitis, inflammatory bowel, irritable bowel, endoscopy, colonoscopy, hepatology, liver disease, celiac, coeliac, fatty liver]
- name: autoimmune disease
  terms: [autoimmune, rheumatology, rheumatoid arthritis, lupus, immunology, psoriatic arthritis, scleroderma, sjogren's, vasculitis, spondylitis, immune-mediated, rheumatologist]
- name: skin conditions
  terms: [dermatology, eczema, psoriasis, acne, melanoma, skin cancer, atopic dermatitis, mohs surgery, rosacea, dermoscopy, alopecia, dermatologist]
- name: aesthetic medicine
  terms: [botox, dermal filler, med spa, medspa, medical aesthetics, cosmetic surgery, laser hair removal, aesthetic clinic, rhinoplasty, microneedling, body contouring, hair transplant]
- name: wound care
  terms: [wound care, pressure ulcer, tissue viability, diabetic foot, wound healing, ostomy, wound dressing, negative pressure wound, hyperbaric, burn care, pressure injury, leg ulcer]
- name: bones and joints
  terms: [orthopedic, joint replacement, knee replacement, hip replacement, arthroplasty, spine surgery, musculoskeletal, osteoarthritis, arthroscopy, osteoporosis, spinal fusion, msk]
- name: sports injuries
  terms: [sports medicine, sports injury, acl reconstruction, return to play, athletic training, sports physio, tendinopathy, running injury, rotator cuff, sports rehab, acl rehab, return to sport]
- name: chronic pain
  terms: [chronic pain, pain management, back pain, fibromyalgia, pain clinic, neuropathic pain, nerve block, pain medicine, sciatica, analgesia, interventional pain, persistent pain]
- name: eye disease
  terms: [ophthalmology, cataract, glaucoma, retina, macular degeneration, lasik, myopia, dry eye, intraocular lens, ophthalmic, retinopathy, contact lens]
- name: hearing loss
  terms: [hearing loss, hearing aid, audiology, cochlear implant, tinnitus, deaf, hard of hearing, sign language, audiologist, otology, auslan, deafness]
- name: dental treatment
  terms: [dental implant, orthodontics, invisalign, clear aligner, endodontics, root canal, periodontics, prosthodontics, oral surgery, cosmetic dentistry, intraoral scanner, denture]
- name: fertility
  terms: [ivf, fertility treatment, infertility, egg freezing, embryology, reproductive endocrinology, surrogacy, assisted reproduction, icsi, egg donation, fertility clinic, andrology]
- name: pregnancy and birth
  terms: [maternal health, pregnancy, prenatal, antenatal, postpartum, postnatal, obstetrics, midwifery, doula, perinatal, breastfeeding, lactation, labor and delivery, childbirth]
- name: women's health
  terms: [women's health, menopause, perimenopause, endometriosis, femtech, polycystic ovary, pelvic floor, gynecology, gynaecology, menstrual, pelvic health, fibroid]
- name: sexual and reproductive health
  terms: [sexual health, contraception, family planning, reproductive rights, abortion, srhr, planned parenthood, reproductive justice, sexually transmitted, sex education, birth control, reproductive health]
- name: urology
  terms: [urology, prostate, erectile dysfunction, men's health, incontinence, testosterone, vasectomy, bladder, kidney stone, urologist, prostatectomy, urodynamics]
- name: children's health
  terms: [pediatric, pediatrician, neonatal, nicu, picu, child health, children's hospital, premature babies, neonatology, newborn, sick children, adolescent medicine]
- name: ageing
  terms: [geriatric, older adults, aging in place, ageing, elderly, frailty, falls prevention, gerontology, agetech, eldercare, older people, healthy aging, aged care]
- name: end-of-life care
  terms: [hospice, palliative, end-of-life care, bereavement, grief, advance care planning, death doula, terminal illness, serious illness, comfort care, advance directive, assisted dying]
- name: emergency and critical care
  terms: [emergency medicine, intensive care, icu, critical care, sepsis, trauma center, resuscitation, ecmo, prehospital, emergency department, air ambulance, acls]
- name: operating theatres
  terms: [operating room, operating theatre, perioperative, robotic surgery, surgical robotics, laparoscopic, minimally invasive surgery, ambulatory surgery, sterile processing, anesthesia, surgical instrument, day surgery]
- name: medical imaging
  terms: [radiology, mri, ct scan, medical imaging, sonography, dicom, x-ray imaging, teleradiology, nuclear medicine, pet-ct, diagnostic imaging, ultrasound]
- name: infection control
  terms: [infection control, infection prevention, antimicrobial resistance, antibiotic, antimicrobial stewardship, mrsa, hospital-acquired infection, c difficile, infectious disease, superbug, hand hygiene, healthcare-associated infection]
- name: global infectious diseases
  terms: [hiv, malaria, tuberculosis, neglected tropical disease, pepfar, global health, antiretroviral, dengue, tropical medicine, ebola, polio, cholera]
- name: rare diseases
  terms: [rare disease, orphan drug, ultra-rare, duchenne, spinal muscular atrophy, lysosomal, genetic disorder, eurordis, orphan designation, natural history study, inborn errors, muscular dystrophy]
- name: sleep
  terms: [sleep medicine, sleep apnea, sleep apnoea, insomnia, cpap, polysomnography, circadian, cbt-i, narcolepsy, sleep disorder, sleep study, sleep coach]
- name: addiction
  terms: [addiction, substance use, substance abuse, opioid, harm reduction, buprenorphine, naloxone, methadone, sober living, alcohol dependence, medication-assisted treatment, substance misuse, smoking cessation]
- name: psychological trauma
  terms: [ptsd, emdr, trauma-informed, trauma therapy, complex trauma, somatic experiencing, adverse childhood experiences, internal family systems, post-traumatic stress, moral injury, prolonged exposure, childhood trauma]
- name: anxiety and depression
  terms: [anxiety, depression, cbt, cognitive behavioral therapy, ocd, mood disorder, panic disorder, talking therapies, iapt, antidepressant, acceptance and commitment, dialectical behavior therapy]
- name: severe mental illness
  terms: [schizophrenia, psychosis, bipolar disorder, serious mental illness, suicide prevention, crisis line, inpatient psychiatry, self-harm, assertive community treatment, crisis stabilization, forensic psychiatry, antipsychotic]
- name: young people's mental health
  terms: [youth mental health, camhs, adolescent mental health, teen mental health, child psychology, play therapy, school counseling, student mental health, child psychiatry, teen therapy, student wellbeing, children's mental health]
- name: eating disorders
  terms: [eating disorder, anorexia, bulimia, binge eating, arfid, disordered eating, body image, intuitive eating, family-based treatment, cbt-e, body dysmorphia, orthorexia]
- name: autism and ADHD
  terms: [autism, autistic, adhd, neurodiversity, neurodivergent, applied behavior analysis, bcba, aba therapy, asperger's, sensory processing, neurodevelopmental, neuroinclusion]
- name: couples therapy
  terms: [couples therapy, marriage counseling, gottman, emotionally focused therapy, relationship counseling, family therapy, lmft, sex therapy, couples counseling, premarital, relationship coach, systemic therapy]
- name: psychedelic medicine
  terms: [psychedelic, psilocybin, ketamine, mdma, psychedelic-assisted therapy, esketamine, spravato, ibogaine, ayahuasca, treatment-resistant depression, microdosing, entheogen]
- name: complementary medicine
  terms: [acupuncture, naturopathy, functional medicine, integrative medicine, ayurveda, herbal medicine, chinese medicine, homeopathy, reiki, reflexology, holistic health, herbalist]
- name: mobility aids
  terms: [prosthetics, orthotics, wheelchair, amputee, mobility aid, durable medical equipment, exoskeleton, limb loss, home adaptations, stairlift, complex rehab, prosthetist]
- name: organ transplants
  terms: [organ transplant, organ donation, liver transplant, heart transplant, lung transplant, organ procurement, living donor, transplant surgery, immunosuppression, machine perfusion, transplant center, kidney transplant]
- name: allergies
  terms: [allergy, anaphylaxis, food allergy, oral immunotherapy, allergist, epinephrine, epipen, hay fever, allergic rhinitis, urticaria, eosinophilic, allergy testing]
- name: speech and swallowing
  terms: [speech therapy, speech-language pathology, stuttering, stammering, dysphagia, speech delay, augmentative communication, apraxia, voice therapy, language delay, feeding therapy, speech pathologist]
- name: clinical nutrition
  terms: [clinical nutrition, dietetics, medical nutrition therapy, enteral, parenteral nutrition, tube feeding, nutrition counseling, food as medicine, medically tailored meals, registered dietitian, renal diet, personalized nutrition]
- name: vascular disease
  terms: [vascular surgery, peripheral artery disease, aneurysm, varicose veins, endovascular, stent, thrombosis, anticoagulation, angioplasty, embolization, guidewire, interventional radiology]
- name: chronic fatigue
  terms: [long covid, chronic fatigue, me/cfs, myalgic encephalomyelitis, post-viral, dysautonomia, lyme disease, ehlers-danlos, mast cell activation, post-covid, post-exertional malaise, invisible illness]
- name: longevity
  terms: [longevity medicine, healthspan, senescence, geroscience, biological age, senolytic, biohacking, epigenetic clock, longevity clinic, rapamycin, aging biology, longevity science]
- name: lung and bowel cancers
  terms: [lung cancer, nsclc, colorectal cancer, bowel cancer, pancreatic cancer, thoracic oncology, gi oncology, mesothelioma, colon cancer, gastric cancer, hepatocellular, cancer screening]
- name: foot care
  terms: [podiatry, bunion, plantar fasciitis, foot and ankle, chiropody, gait analysis, custom insoles, ingrown toenail, podiatrist, foot care, heel pain, orthotic insoles]
- name: manual therapy
  terms: [chiropractic, osteopathy, massage therapy, manual therapy, dry needling, myofascial, sports massage, spinal manipulation, deep tissue, lymphatic drainage, craniosacral, rolfing]
- name: ear, nose and throat
  terms: [otolaryngology, sinus surgery, tonsillectomy, head and neck, rhinology, laryngology, ent surgeon, sinusitis, vestibular, thyroid surgery, tracheostomy, cleft palate]
