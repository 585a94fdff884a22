# Buying, merchandising, supply planning and facilities.

- id: procurement
  name: Procurement manager
  plural: procurement managers
  near: [supply-chain, contract-manager]
  titles: [procurement manager, buyer, purchaser, purchasing agent, purchasing officer, category manager, commodity manager, vendor manager, technical buyer, sourcing agent, einkäufer, einkaufsleiter, acheteur, responsable achats, purchase manager, purchase executive, purchase officer, category lead]
  heads: [chief procurement officer, chief purchasing officer]
  areas: [procurement, purchasing, sourcing, strategic sourcing, vendor management, supplier management, supplier relationship, supplier diversity, indirect procurement, einkauf, achats, compras, supplier development, vendor relations]
  at:
    - { industries: [manufacturing, government, energy, healthcare, construction], heads: [cpo] }
  duty: choose suppliers and negotiate their contracts
  leads: decide which suppliers win the business
  terms: [rfp, rfq, supplier negotiation, spend analysis, cips, approved supplier list, purchase order, supplier selection, category strategy, tender process, cost savings, coupa, ariba, source to pay, supplier contracts, vendor selection, supplier onboarding, should cost, e-auction, direct materials, indirect spend, supplier performance, mcips, vendor negotiation, finding suppliers]
  buys: [procurement software, raw materials, components, packaging, contract manufacturing, mro supplies, freight, uniforms, temporary staffing, office supplies]

- id: public-procurement
  name: Contracting officer
  plural: contracting officers
  is: procurement
  near: [contract-manager]
  titles: [contracting officer, public procurement officer, government buyer, contracting specialist, tender officer]
  areas: [public procurement, government procurement]
  at:
    - { industries: [government], titles: [contract specialist, commissioning manager], areas: [acquisition] }
  duty: run public tenders and award the contracts
  terms: [public tender, federal acquisition regulation, set aside, framework agreement, gsa schedule, bid evaluation, solicitation, invitation to tender, source selection, idiq, dfars, sole source, contract award, procurement act, sam.gov, public contracts, cooperative purchasing, invitation for bid, g-cloud, contracting warrant, competitive bidding]

- id: retail-buyer
  name: Retail buyer
  plural: retail buyers
  near: [merchandiser, procurement, shop-owner]
  titles: [retail buyer, fashion buyer, grocery buyer, beauty buyer, wine buyer, food buyer, book buyer, category buyer, merchandise buyer, merchandise manager, divisional merchandise manager, buying director, store buyer]
  heads: [chief merchandising officer, chief merchant]
  areas: [buying, buying and merchandising]
  at:
    - industries: [retail, pharmacies]
      titles: [buyer, category manager, category director, merchant, purchasing manager, trading manager, trading director, head of trading, forager]
      areas: [category, category management, purchasing, own brand, private label]
  duty: choose which products a retailer stocks
  leads: decide which brands get shelf space
  terms: [range review, assortment, line sheet, wholesale order, shelf space, private label, open to buy, category review, line review, new brands, range building, product selection, supplier terms, seasonal buy, retail listing, get stocked, buying trips, vendor negotiation, own label, category sales, emerging brands, assortment strategy, sku rationalisation]
  buys: [consumer products, wholesale stock, food brands, clothing lines, beauty products, homeware]

- id: merchandiser
  name: Merchandiser
  plural: merchandisers
  near: [retail-buyer, demand-planner]
  titles: [merchandiser, merchandise planner, assortment planner, space planner, allocation analyst]
  areas: [merchandising, merchandise planning, planning and allocation]
  duty: plan how much stock sells where and at what price
  leads: own the range plan and its margins
  terms: [sell through, markdown, planogram, stock allocation, range planning, wssi, open to buy, stock turn, option planning, weeks of cover, assortment planning, size curve, intake margin, store allocation, clearance pricing, gmroi, merchandise financial planning, store grading, stock cover, in season trading]

- id: supply-chain
  name: Supply chain manager
  plural: supply chain managers
  near: [procurement, logistics, demand-planner, operations]
  titles: [supply chain manager, supply chain consultant, supply manager, materials manager]
  heads: [chief supply chain officer]
  areas: [supply chain, supply chain management, scm, materials management, supply chain operations, supply chain and logistics]
  duty: keep goods flowing from supplier to customer
  leads: own the supply network and choose its partners
  terms: [lead time, supplier risk, network design, apics, otif, nearshoring, s&op process, inventory management, supply network, cscp, supply disruption, 3pl, supplier performance, order fulfilment, landed cost, supply resilience, inventory turns, reshoring, co-manufacturers, supply continuity, cost to serve, supply visibility]
  buys: [supply chain software, freight, warehousing, third party logistics, contract manufacturing]

- id: demand-planner
  name: Demand planner
  plural: demand planners
  is: supply-chain
  titles: [demand planner, supply planner, supply chain planner, inventory planner, material planner, inventory analyst, replenishment analyst]
  areas: [demand planning, supply planning, inventory planning, s&op, sales and operations planning, integrated business planning, replenishment]
  duty: forecast demand and set stock levels
  terms: [demand forecasting, safety stock, mrp, inventory optimisation, stockout, forecast accuracy, kinaxis, sap ibp, blue yonder, reorder point, consensus forecast, days of supply, excess and obsolete, statistical forecast, fill rate, master scheduling, demand sensing, stock levels, cpim, abc analysis]
  buys: [forecasting software, inventory software]

- id: contract-manager
  name: Contract manager
  plural: contract managers
  near: [procurement, commercial-lawyer, in-house-counsel, legal-operations]
  titles: [contract manager, contract administrator, contract specialist, contract negotiator, contract analyst]
  areas: [contract management, contract administration, commercial contracts]
  duty: negotiate contracts and hold both sides to them
  terms: [contract lifecycle, service level agreement, redlining, change order, contract renewal, contract negotiation, contract compliance, contract variations, subcontract management, icertis, contract repository, obligation tracking, contract closeout, flow down clauses, worldcc, ncma, contract amendments, contract performance, clm, contract terms]
  buys: [contract management software, e-signature, legal services]

- id: facilities
  name: Facilities manager
  plural: facilities managers
  near: [office-manager, property-manager, maintenance]
  titles: [facilities manager, facility manager, premises manager, estates director, director of estates, head of estates, workplace manager, head of workplace, building operations manager]
  areas: [facilities, facilities management, workplace services, estates and facilities, soft services, hard services, buildings and grounds, physical plant]
  at:
    - { industries: [education, healthcare, government], titles: [estates manager], areas: [estates] }
  duty: keep buildings safe, clean and working
  leads: award building service contracts
  terms: [planned maintenance, building services, space planning, cafm, iwfm, contractor management, building maintenance, preventive maintenance, ifma, janitorial, building compliance, cleaning contracts, work orders, building upkeep, office moves, fire safety checks, reactive maintenance, site services, building management system, facility operations, ppm schedule]
  buys: [commercial cleaning, hvac maintenance, security services, waste collection, landscaping, pest control, lighting, access control, office furniture, roofing, janitorial supplies, lift maintenance, fire protection, energy management, signage, facilities software, snow removal, contract catering]

- id: corporate-real-estate
  name: Corporate real estate manager
  plural: corporate real estate managers
  near: [facilities, commercial-property-broker]
  titles: [corporate real estate manager, lease administrator, workplace strategist]
  areas: [corporate real estate, real estate and workplace, real estate and facilities, workplace strategy, store development, site selection]
  at:
    - { industries: [technology, retail, restaurants, banking], areas: [real estate] }
  duty: find and lease the space a company works in
  leads: decide which sites to lease, fit out or leave
  terms: [lease negotiation, occupancy planning, fit out, site search, hybrid working, lease portfolio, lease administration, office footprint, corenet, lease renewal, tenant improvements, headquarters relocation, space utilisation, sublease, portfolio rationalisation, new store openings, break clause, location strategy, rent review, office search]
  buys: [office space, fit out, flexible workspace, tenant representation]
