# Roles that are a part to play and not an occupation. Each gives how well an occupation, or else a level, plays it,
# and the `industries` of the firms that do.
- id: decision-maker
  name: Decision maker
  kind: sell
  titles: [decision maker, budget holder, budget owner, offtaker, customer, prospect, stockist]
  occupations: { chief-executive: 0.9, procurement: 0.85, retail-buyer: 0.85, operations: 0.75, partnerships: 0.65 }
  leaders: 0.7
  managers: 0.55
  others: 0.3
- id: supplier
  name: Supplier
  kind: supply
  titles: [supplier, vendor, manufacturer, contract manufacturer, factory, provider, co packer, copacker, fabricator, mill,
    exporter, subcontractor, maker]
  occupations: &sellers { sales: 1, business-development: 1, account-manager: 1, export-manager: 1, channel-sales: 1,
    chief-executive: 1, distributor: 1, partnerships: 0.9, sales-engineer: 0.9, estimator: 0.85, plant-manager: 0.85, operations: 0.8 }
  leaders: 0.85
  managers: 0.75
  others: 0.45
- id: distributor
  name: Distributor
  kind: partner
  titles: [distributor, importer, wholesaler, dealer, distribution partner]
  industries: [wholesale, food-distribution, drinks-distribution, farm-supplies, medical-supplies, building-materials]
  occupations: { <<: *sellers, procurement: 0.95, retail-buyer: 0.95 }
  leaders: 0.9
  managers: 0.75
  others: 0.45
- id: reseller
  name: Reseller
  kind: partner
  titles: [reseller, channel partner, value added reseller, systems integrator, implementation partner]
  industries: [it-services, wholesale]
  occupations: *sellers
  leaders: 0.9
  managers: 0.7
  others: 0.4
- id: hiring-manager
  name: Hiring manager
  kind: job
  titles: [hiring manager, people who hire, who does the hiring, who hires, who is hiring, who's hiring]
  occupations: { recruiter: 0.95, human-resources: 0.85, chief-executive: 0.8 }
  leaders: 0.7
  managers: 0.55
  others: 0.4
- id: employer
  name: Employer
  kind: partner
  titles: [employer]
  occupations: { human-resources: 1, recruiter: 0.85, corporate-giving: 1, learning-development: 0.9, chief-executive: 0.9 }
  leaders: 0.6
  managers: 0.5
  others: 0.25
- id: co-founder
  name: Co-founder candidate
  kind: cofounder
  titles: [co founder candidate, a co founder, co founder for, co founder with, co founder who, commercial co founder, business co founder, a business partner]
  occupations: { founder: 1 }
  leaders: 0.85
  managers: 0.85
  others: 0.8
- id: technical-co-founder
  name: Technical co-founder
  kind: cofounder
  titles: [technical co founder, tech co founder, cto co founder, scientific co founder]
  occupations: { engineering-leader: 1, software-engineer: 1, machine-learning: 1, research-development: 1, engineer: 0.9,
    researcher: 0.9, data-scientist: 0.85, founder: 0.7, professor: 0.7 }
  leaders: 0.35
  managers: 0.3
  others: 0.3
- id: speaker
  name: Speaker
  kind: speaker
  titles: [speaker, keynote speaker, guest speaker, panelist, panellist]
  occupations: { speaker: 1, professor: 0.95, author: 0.95, chief-executive: 0.9 }
  leaders: 0.9
  managers: 0.75
  others: 0.6
