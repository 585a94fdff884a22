# Roles that are a part to play and not an occupation. Each gives how well an occupation, or else a level, plays it.
- id: decision-maker
  kind: sell
  titles: [decision maker, budget holder, budget owner, offtaker, customer, prospect, stockist]
  occupations: { chief-executive: 0.9, procurement: 0.85, retail-buyer: 0.85, operations: 0.75, partnerships: 0.65 }
  leaders: 0.7
  managers: 0.55
  others: 0.3
- id: supplier
  kind: supply
  titles: [supplier, vendor, manufacturer, contract manufacturer, factory, provider, wholesaler, dealer, reseller, co packer, copacker,
    fabricator, mill, exporter, importer, distributor, subcontractor, maker]
  occupations: { sales: 1, business-development: 1, account-manager: 1, export-manager: 1, channel-sales: 1, chief-executive: 1,
    distributor: 1, partnerships: 0.9, sales-engineer: 0.9, estimator: 0.85, plant-manager: 0.85, operations: 0.8 }
  leaders: 0.8
  managers: 0.7
  others: 0.45
- id: hiring-manager
  kind: job
  titles: [hiring manager, employer, people who hire, who does the hiring, who hires]
  occupations: { recruiter: 0.9, human-resources: 0.8, chief-executive: 0.75 }
  leaders: 0.65
  managers: 0.55
  others: 0.45
