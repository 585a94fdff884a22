# Surgeons and their specialties.
- id: surgeon
  name: Surgeon
  plural: surgeons
  is: doctor
  near: [anaesthetist]
  titles: [surgeon, general surgeon, consultant surgeon, trauma surgeon, vascular surgeon, cardiac surgeon, heart surgeon, cardiothoracic surgeon, thoracic surgeon, colorectal surgeon, transplant surgeon, bariatric surgeon, breast surgeon, surgical resident, surgical registrar, surgical fellow, chirurgien, cirujano, cirujana, chirurg, chirurgin, chirurgo, cirurgião]
  heads: [chief of surgery, surgeon in chief, chair of surgery]
  areas: [general surgery, vascular surgery, cardiothoracic surgery, surgery]
  duty: operate on patients and guide their recovery
  leads: lead surgical teams and choose their equipment
  terms: [laparoscopy, robotic surgery, minimally invasive, surgical technique, frcs, facs, hernia, appendectomy, cholecystectomy, keyhole surgery, bypass surgery, gallbladder, da vinci, bowel resection, mastectomy, gastric sleeve, organ transplant, cabg, laparoscopic]
  buys: [surgical instruments, surgical robot, surgical device]

- id: orthopaedic-surgeon
  name: Orthopaedic surgeon
  plural: orthopaedic surgeons
  is: surgeon
  near: [sports-physician, physiotherapist]
  titles: [orthopaedic surgeon, orthopedic surgeon, orthopedist, orthopaedist, orthopod, spine surgeon, spinal surgeon, hand surgeon, knee surgeon, hip surgeon, shoulder surgeon, foot and ankle surgeon, traumatólogo, orthopäde, ortopedista, chirurgien orthopédiste]
  areas: [orthopaedics, orthopedics, orthopedic surgery, orthopaedic surgery]
  at:
    - { industries: [hospitals], areas: [ortho, trauma and orthopaedics] }
  duty: repair bones, joints and ligaments
  terms: [joint replacement, knee replacement, hip replacement, arthroscopy, fracture, arthroplasty, rotator cuff, meniscus, broken bone, fracture fixation, carpal tunnel, spinal fusion, osteoarthritis, ligament reconstruction, scoliosis, torn ligament, osteotomy, knee surgery, acl reconstruction]
  buys: [orthopaedic implants, orthopedic implants]

- id: neurosurgeon
  name: Neurosurgeon
  plural: neurosurgeons
  is: surgeon
  near: [neurologist, orthopaedic-surgeon]
  titles: [neurosurgeon, brain surgeon, neurological surgeon]
  areas: [neurosurgery]
  duty: operate on the brain, spine and nerves
  terms: [craniotomy, brain tumour, spinal fusion, aneurysm, deep brain stimulation, brain surgery, skull base, glioma, hydrocephalus, laminectomy, discectomy, gamma knife, head injury, neuronavigation, subdural, epilepsy surgery, chiari, spine surgery]
  buys: [spinal implants, surgical navigation]

- id: plastic-surgeon
  name: Plastic surgeon
  plural: plastic surgeons
  is: surgeon
  near: [dermatologist]
  titles: [plastic surgeon, cosmetic surgeon, reconstructive surgeon, aesthetic surgeon]
  areas: [plastic surgery, cosmetic surgery]
  duty: rebuild and reshape the face and body
  terms: [rhinoplasty, breast reconstruction, skin graft, microsurgery, facelift, liposuction, breast augmentation, tummy tuck, nose job, blepharoplasty, burn surgery, free flap, scar revision, body contouring, cleft lip, breast reduction, fat grafting, hair transplant]
  buys: [breast implants, aesthetic lasers]
