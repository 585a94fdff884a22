# Wholesale: importers, exporters and trade distributors.
- id: wholesale
  name: Wholesale
  one: a wholesaler or distributor
  field: wholesale distribution
  near: [retail, logistics]
  names: [wholesale, wholesaler, wholesale trade, wholesale distribution, distribution company, distribution business]
  cues: [wholesale, wholesalers, distributors, distributing, distribution, distribuidora, grosshandel, groothandel, grossiste]
  hints: [supply, trading, sales]
  terms: [trade account, minimum order, reseller, dealer network, bulk order, line card, stock holding, trade price, territory rights, case quantity]
  buyers: [procurement, distributor, warehouse-manager]

- id: import-export
  name: Import and export
  parent: wholesale
  one: a trading company
  field: international trade
  near: [freight-forwarding]
  names: [import and export, import export, trading company, trading house, wholesale import and export, international trade, exporter, sourcing company]
  cues: [import export, imports, exports, importers, exporters, trading company, general trading, impex, exim, international trading, importadora, exportadora, trading co]
  hints: [trading, traders, overseas, sourcing]
  terms: [letter of credit, incoterms, tariff, customs duty, certificate of origin, hs code, export license, overseas supplier, trade finance, landed cost]

- id: industrial-distribution
  name: Industrial distribution
  parent: wholesale
  one: an industrial distributor
  field: industrial supply
  near: [machinery, building-materials]
  names: [industrial distribution, industrial distributor, industrial supplies, mro distributor, electrical wholesaler, wholesale machinery, electronics distributor, plumbing supplier, wholesale hardware plumbing heating equipment, parts distributor, office supplies]
  cues: [industrial supply, electrical supply, electric supply, plumbing supply, fasteners, electrical wholesale, welding supply, safety supply, tool supply, supply company, office supplies, janitorial supply, hvac supply]
  hints: [supply, industrial, parts]
  terms: [mro, fasteners, bearings, power tools, safety gear, spare parts, vendor managed inventory, trade counter, abrasives, pipe fittings, electronic components]
