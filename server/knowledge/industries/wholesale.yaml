# Wholesale: importers, exporters and trade distributors.
- id: wholesale
  name: Wholesale
  one: a wholesaler or distributor
  field: wholesale distribution
  near: [retail, logistics]
  names: [wholesale, wholesaler, wholesale trade, wholesale distribution, distribution company, distribution business, distributor, distribution, wholesale business, trade supplier, stocking distributor, wholesale appliances electrical and electronics, wholesale computer equipment, wholesale photography equipment and supplies]
  cues: [wholesale, wholesalers, distributors, distributing, distribution, distribuidora, grosshandel, groothandel, grossiste]
  hints: [supply, trading, sales]
  terms: [trade account, minimum order, reseller, dealer network, bulk order, line card, stock holding, trade price, territory rights, case quantity, wholesale pricing, trade customers, trade only, b2b ordering, bulk supply, volume discount, moq, distribution agreement, exclusive distribution, authorized distributor, master distributor, two step distribution, channel partners, sales reps, manufacturers rep, buying group, supplier rebates, net terms, trade credit, backorder, inventory turns, branch stock, product catalog, price list, edi, will call, drop ship, surplus stock, resale certificate, wholesale accounts]
  buyers: [procurement, distributor, warehouse-manager]

- id: import-export
  name: Import and export
  parent: wholesale
  one: a trading company
  field: international trade
  near: [freight-forwarding]
  names: [import and export, import export, trading company, trading house, wholesale import and export, international trade, exporter, sourcing company, importer, trading firm, sourcing agent, export company, import business, general trading, export business]
  cues: [import export, imports, exports, importers, exporters, trading company, general trading, impex, exim, international trading, importadora, exportadora, trading co]
  hints: [trading, traders, overseas, sourcing]
  terms: [letter of credit, incoterms, tariff, customs duty, certificate of origin, hs code, export license, overseas supplier, trade finance, landed cost, importing, exporting, export markets, export sales, import license, import duty, global sourcing, product sourcing, china sourcing, cross border trade, foreign trade, fob, cif, proforma invoice, documentary collection, export credit, export controls, rules of origin, free trade agreement, anti dumping, phytosanitary, re export, container load, overseas buyers, imported goods, trade compliance, canton fair, importer of record, currency risk, buying office]

- id: industrial-distribution
  name: Industrial distribution
  parent: wholesale
  one: an industrial distributor
  field: industrial supply
  near: [machinery, building-materials]
  names: [industrial distribution, industrial distributor, industrial supplies, mro distributor, electrical wholesaler, wholesale machinery, electronics distributor, plumbing supplier, wholesale hardware plumbing heating equipment, parts distributor, office supplies, industrial supplier, electrical distributor, supply house, wholesale motor vehicles and parts, business supplies and equipment, components distributor, fastener distributor, plumbers merchant]
  cues: [industrial supply, electrical supply, electric supply, plumbing supply, fasteners, electrical wholesale, welding supply, safety supply, tool supply, supply company, office supplies, janitorial supply, hvac supply]
  hints: [supply, industrial, parts]
  terms: [mro, fasteners, bearings, power tools, safety gear, spare parts, vendor managed inventory, trade counter, abrasives, pipe fittings, electronic components, nuts and bolts, fixings, hand tools, welding supplies, electrical supplies, plumbing supplies, hvac parts, janitorial supplies, safety supplies, work gloves, hard hats, wire and cable, hose and fittings, pipe and valve, power transmission parts, drive belts, fluid power, casters, industrial consumables, maintenance supplies, tool crib, industrial vending, integrated supply, punchout, c parts, replacement parts, obsolete parts, lifting gear, shop supplies, counter sales]
