# Lawyers who specialise in one sector or in public matters.

- id: property-lawyer
  name: Real estate lawyer
  plural: real estate lawyers
  is: lawyer
  near: [conveyancer, planning-lawyer]
  titles: [real estate lawyer, real estate attorney, real estate counsel, real estate solicitor, property lawyer, property solicitor, commercial property solicitor, landlord and tenant lawyer, housing solicitor, closing attorney]
  areas: [property law, real estate law]
  at:
    - { industries: [law-firms], areas: [real estate, property, commercial property] }
  duty: handle property purchases, leases and disputes
  terms: [commercial lease, lease review, title issue, easement, eviction, property closing, lease negotiation, landlord dispute, tenant dispute, boundary dispute, ground lease, dilapidations, foreclosure, quiet title, hoa dispute, real estate closing, lease drafting, restrictive covenant, property dispute, adverse possession, real estate transactions]

- id: planning-lawyer
  name: Land use lawyer
  plural: land use lawyers
  is: lawyer
  near: [property-lawyer, environmental-lawyer]
  titles: [land use lawyer, land use attorney, zoning attorney, zoning lawyer, planning lawyer, planning solicitor, planning barrister]
  areas: [planning law]
  at:
    - { industries: [law-firms], areas: [land use, zoning, planning] }
  duty: win and defend permission to build
  terms: [planning appeal, zoning variance, entitlements, section 106, compulsory purchase, rezoning, planning permission, eminent domain, conditional use permit, ceqa, planning inquiry, enforcement notice, development agreement, zoning board, development consent order, subdivision approval, infrastructure levy, land use approvals, zoning appeal, planning obligations]

- id: construction-lawyer
  name: Construction lawyer
  plural: construction lawyers
  is: lawyer
  near: [property-lawyer, litigator]
  titles: [construction lawyer, construction attorney, construction solicitor, construction counsel]
  areas: [construction law]
  at:
    - { industries: [law-firms], areas: [construction] }
  duty: draft building contracts and fight delay claims
  terms: [fidic, jct, mechanics lien, construction defect, adjudication, construction contract, nec contract, aia contract, delay claim, construction dispute, collateral warranty, epc contract, liquidated damages, payment bond, subcontractor dispute, extension of time, retention dispute, builder dispute, construction arbitration, surety claim]

- id: environmental-lawyer
  name: Environmental lawyer
  plural: environmental lawyers
  is: lawyer
  near: [energy-lawyer]
  titles: [environmental lawyer, environmental attorney, environmental counsel, environmental solicitor, climate lawyer]
  areas: [environmental law]
  at:
    - { industries: [law-firms], areas: [environmental, environment] }
  duty: advise on permits, pollution and liability
  terms: [environmental permit, contaminated land, clean water act, water rights, climate litigation, cercla, superfund, nepa, clean air act, rcra, epa enforcement, toxic tort, pfas litigation, endangered species act, environmental liability, wetlands permit, pollution claim, environmental prosecution, citizen suit, environmental due diligence]

- id: energy-lawyer
  name: Energy lawyer
  plural: energy lawyers
  is: lawyer
  near: [environmental-lawyer, finance-lawyer]
  titles: [energy lawyer, energy attorney, oil and gas lawyer, oil and gas attorney, mining lawyer, projects lawyer, renewables lawyer]
  areas: [energy law]
  at:
    - { industries: [law-firms], areas: [energy, oil and gas, energy and infrastructure, natural resources] }
  duty: structure energy and resource projects
  terms: [power purchase agreement, grid connection agreement, mineral rights, ferc, offtake agreement, ppa negotiation, interconnection agreement, rate case, joint operating agreement, production sharing contract, farmout, title opinion, energy regulation, tolling agreement, epc contract, utility commission, lng contracts, wind lease, solar lease, mining concession]

- id: healthcare-lawyer
  name: Healthcare lawyer
  plural: healthcare lawyers
  is: lawyer
  near: [regulatory-lawyer]
  titles: [healthcare lawyer, healthcare attorney, health care attorney, health lawyer, fda lawyer, fda attorney, life sciences lawyer]
  areas: [health law, healthcare law]
  at:
    - { industries: [law-firms], areas: [healthcare, health care, life sciences, fda] }
  duty: advise care providers and drug makers on the law
  terms: [hipaa, stark law, anti kickback, medical licensing, clinical trial agreement, false claims act, physician contracts, medicare compliance, fraud and abuse, certificate of need, telehealth regulation, medical board complaint, fda regulation, emtala, managed care contracts, practice acquisition, medical staff bylaws, fitness to practise, qui tam, mso structure]

- id: entertainment-lawyer
  name: Entertainment lawyer
  plural: entertainment lawyers
  is: lawyer
  near: [ip-lawyer]
  titles: [entertainment lawyer, entertainment attorney, media lawyer, music lawyer, music attorney, film lawyer, defamation lawyer, publishing lawyer]
  areas: [entertainment law, media law, business affairs]
  at:
    - { industries: [law-firms], areas: [entertainment, media and entertainment, defamation] }
  duty: negotiate rights and talent deals
  terms: [record deal, rights clearance, option agreement, libel, royalty agreement, chain of title, talent agreement, sync licence, publishing deal, recording contract, sample clearance, life rights, production legal, film financing agreement, right of publicity, prepublication review, management agreement, music rights, guild agreements, influencer contract, slander]

- id: sports-lawyer
  name: Sports lawyer
  plural: sports lawyers
  is: lawyer
  near: [entertainment-lawyer]
  titles: [sports lawyer, sports attorney, sports solicitor]
  areas: [sports law]
  at:
    - { industries: [law-firms], areas: [sport] }
  duty: handle athletes' contracts and sporting disputes
  terms: [player contract, image rights, anti doping, transfer dispute, endorsement deal, nil deals, athlete contracts, sports arbitration, sponsorship agreement, salary cap, eligibility dispute, financial fair play, broadcast rights, agent regulations, club acquisition, sports governance, doping case, player transfer, ncaa compliance, athlete representation]

- id: insurance-lawyer
  name: Insurance lawyer
  plural: insurance lawyers
  is: lawyer
  near: [litigator]
  titles: [insurance lawyer, insurance attorney, insurance defence attorney, coverage counsel, insurance solicitor]
  areas: [insurance law, insurance defence]
  at:
    - { industries: [law-firms], areas: [insurance] }
  duty: argue what policies cover and defend claims
  terms: [coverage dispute, bad faith claim, denied claim, professional negligence, product liability, coverage opinion, duty to defend, reservation of rights, reinsurance dispute, policyholder claim, subrogation, insurance recovery, coverage litigation, policy interpretation, d&o claim, business interruption claim, insurance dispute, indemnity dispute, insurance regulation, defendant insurers]

- id: maritime-lawyer
  name: Maritime lawyer
  plural: maritime lawyers
  is: lawyer
  near: [trade-lawyer]
  titles: [maritime lawyer, shipping lawyer, admiralty lawyer, maritime attorney, shipping solicitor]
  areas: [maritime law, admiralty]
  at:
    - { industries: [law-firms], areas: [shipping, maritime, marine] }
  duty: handle ship contracts, cargo claims and casualties
  terms: [charterparty, cargo claim, ship arrest, salvage, jones act, demurrage claim, general average, p&i club, ship finance, maritime lien, vessel collision, laytime, lmaa, ship registration, marine casualty, shipbuilding contract, wet shipping, dry shipping, seafarer claims, hague visby]

- id: aviation-lawyer
  name: Aviation lawyer
  plural: aviation lawyers
  is: lawyer
  near: [finance-lawyer]
  titles: [aviation lawyer, aviation attorney, aviation counsel, space lawyer]
  areas: [aviation law]
  at:
    - { industries: [law-firms], areas: [aviation] }
  duty: handle aircraft deals and aviation rules
  terms: [aircraft lease, aircraft finance, montreal convention, air operator certificate, drone regulation, cape town convention, faa enforcement, aircraft registration, aircraft purchase agreement, air accident claim, eu261, engine lease, aircraft repossession, traffic rights, airport regulation, wet lease, space law, launch licence, airline regulation, business jet transactions]

- id: charity-lawyer
  name: Charity lawyer
  plural: charity lawyers
  is: lawyer
  titles: [charity lawyer, nonprofit lawyer, nonprofit attorney, non-profit lawyer, non-profit attorney, charity solicitor]
  areas: [charity law, nonprofit law, exempt organisations]
  at:
    - { industries: [law-firms], areas: [charities, nonprofit] }
  duty: set up charities and advise their boards
  terms: [501c3, tax exempt status, charity registration, bylaws, fiscal sponsorship, form 1023, charitable status, charity commission, unrelated business income, private foundation rules, charitable solicitation, 501c4, community interest company, nonprofit formation, trustee duties, charity merger, charitable objects, nonprofit bylaws, endowment restrictions, charitable incorporation]

- id: public-lawyer
  name: Government lawyer
  plural: government lawyers
  is: lawyer
  near: [regulatory-lawyer]
  titles: [government lawyer, city attorney, county attorney, county counsel, municipal attorney, public law solicitor, government contracts attorney, state counsel, parliamentary counsel, legislative counsel, solicitor general]
  areas: [public law, administrative law, constitutional law, municipal law]
  duty: advise on what public bodies may lawfully do
  terms: [judicial review, bid protest, statutory powers, legislative drafting, public inquiry, constitutional challenge, open meetings law, ordinance drafting, procurement challenge, administrative appeal, statutory interpretation, election law, public records law, government contracts law, local government law, sovereign immunity, ultra vires, agency rulemaking, ethics opinions, public authority advice]

- id: human-rights-lawyer
  name: Human rights lawyer
  plural: human rights lawyers
  is: lawyer
  near: [campaigner, immigration-lawyer]
  titles: [human rights lawyer, civil rights attorney, civil rights lawyer, legal aid lawyer, legal aid attorney, public interest lawyer, pro bono counsel, human rights barrister]
  areas: [human rights law, legal aid, pro bono]
  duty: defend people's rights against the powerful
  terms: [civil liberties, strategic litigation, police misconduct, discrimination claim, access to justice, impact litigation, echr, section 1983, voting rights, prisoners rights, wrongful conviction, amicus brief, freedom of expression, war crimes, refugee law, free legal advice, law centre, indigenous rights, international humanitarian law, equality law]
