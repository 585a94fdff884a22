# Shops, dealerships and wholesale trade.
- id: store-manager
  name: Store manager
  plural: store managers
  near: [shop-owner, retail-area-manager]
  titles: [store manager, shop manager, retail manager, store director, store leader, boutique manager, showroom manager, assistant store manager, store supervisor, supermarket manager, retail supervisor, filialleiter, filialleiterin, marktleiter, directeur de magasin, responsable de magasin, responsable de boutique, gerente de tienda, encargado de tienda, jefe de tienda, gerente de loja, filiaalmanager, winkelmanager, chef de rayon, chef de magasin]
  at:
    - { industries: [retail, fashion, luxury, jewellery], titles: [branch manager, department manager, floor manager, assistant manager] }
    - { industries: [grocery, department-stores, specialty-retail, bookshops, convenience-stores], titles: [general manager, manager, duty manager] }
  industries: [retail]
  duty: run a shop's staff, stock and sales
  terms: [shop floor, footfall, stocktake, shrinkage, staff rota, store p&l, units per transaction, store team, flagship store, floor set, mystery shop, store sales, key holding, click and collect, store kpi, stockroom, store turnover, store keyholder]
  buys: [store supplies, staff scheduling]

- id: retail-area-manager
  name: Retail area manager
  plural: retail area managers
  near: [store-manager, operations]
  titles: [retail area manager, retail district manager, regional retail manager, retail director, head of retail, head of stores, director of stores, multi site manager, bezirksleiter, directeur de réseau]
  areas: [store operations, retail operations]
  at:
    - { industries: [grocery, department-stores, specialty-retail, bookshops, convenience-stores, fashion, pharmacies], titles: [area manager, district manager, regional manager, regional director, cluster manager, stores] }
  industries: [retail]
  duty: oversee a group of shops and their managers
  leads: decide how stores run and which tools they use
  terms: [like for like sales, store opening, store standards, comp sales, store rollout, store visit, store portfolio, store estate, multi store, store labour, store refit, store format, same store sales, store communications, retail excellence, store productivity, store closure, field leadership]
  buys: [point of sale, workforce management, store fixtures, in store technology, electronic shelf labels, self checkout, footfall analytics]

- id: shop-owner
  name: Shop owner
  plural: shop owners
  is: business-owner
  near: [store-manager, retail-buyer]
  titles: [shop owner, store owner, shopkeeper, boutique owner, independent retailer, grocer, greengrocer, newsagent, kirana owner, wine merchant, stockist, commerçant, comerciante, winkelier, ladeninhaber, deli owner]
  at:
    - { industries: [grocery, specialty-retail, bookshops, convenience-stores], titles: [owner, co owner, proprietor] }
  industries: [retail]
  duty: run their own shops and choose the stock
  leads: decide what their shops stock
  terms: [independent retail, high street, wholesale order, sale or return, shop lease, gift shop, brick and mortar, independent shop, corner shop, pop up shop, faire, concept store, delicatessen, shopfront, local makers, stocking brands, shop local, main street shop]
  buys: [wholesale products, point of sale, card payments, shop fittings, gifts, greeting cards, carrier bags]

- id: shop-assistant
  name: Shop assistant
  plural: shop assistants
  near: [store-manager]
  titles: [shop assistant, retail assistant, retail associate, retail sales associate, store associate, cashier, checkout operator, store clerk, shelf stacker, key holder, keyholder, beauty advisor, counter manager, dependienta, dependiente, vendeuse, commessa, cajera, caissière, kassierer, verkoopmedewerker]
  at:
    - { industries: [grocery, department-stores, specialty-retail, convenience-stores, fashion, luxury], titles: [sales associate, sales assistant, sales advisor, client advisor, customer assistant, team member] }
  industries: [retail]
  duty: serve shoppers and keep shelves stocked
  terms: [cash handling, replenishment, clienteling, fitting room, shelf stacking, facing up, refunds and exchanges, cash register, restocking, loyalty sign up, price tagging, shop floor, stockroom, self checkout, beauty counter, gift wrapping, till work, till service]

- id: bookseller
  name: Bookseller
  plural: booksellers
  near: [shop-owner, librarian]
  titles: [bookseller, book dealer, antiquarian bookseller, bookshop manager, bookstore manager, libraire, buchhändler, buchhändlerin, librero, libraio]
  industries: [bookshops]
  duty: choose, recommend and sell books
  terms: [handselling, author event, book signing, rare book, book club, staff picks, indie bookshop, second hand books, first edition, frontlist, backlist, book recommendation, edelweiss, book fair, antiquarian, book launch, children's books, independent bookstore]
  buys: [books, stationery]

- id: visual-merchandiser
  name: Visual merchandiser
  plural: visual merchandisers
  near: [store-manager, interior-designer]
  titles: [visual merchandiser, window dresser, store designer, display designer]
  areas: [visual merchandising, store design]
  duty: design shop windows and product displays
  terms: [window display, planogram, mannequin, store layout, point of sale display, floor set, vm guidelines, in store display, end cap, shop in shop, store concept, fixture design, seasonal window, product display, retail design, pop up shop, window scheme, store signage]
  buys: [store fixtures, signage, display props]

- id: loss-prevention-manager
  name: Loss prevention manager
  plural: loss prevention managers
  near: [security-manager, store-manager]
  titles: [loss prevention manager, store detective]
  areas: [loss prevention, asset protection, profit protection]
  duty: cut theft and stock loss in shops
  leads: own shrink targets and security spending
  terms: [shrinkage, shoplifting, organised retail crime, security tag, exception reporting, internal theft, retail theft, stock loss, wicklander, refund fraud, eas tag, cash loss, apprehension, shrink reduction, retail crime, civil recovery, till audit, lpc certified]
  buys: [cctv, security tags, guarding services]

- id: car-dealer
  name: Car dealer
  plural: car dealers
  near: [distributor, sales]
  titles: [car dealer, auto dealer, dealer principal, dealership manager, car salesman, car salesperson, used car manager, motor trader, f&i manager, automotive sales consultant, autoverkäufer, automobilverkäufer, concessionnaire, autohändler]
  at:
    - { industries: [car-dealers], titles: [general manager, owner, dealer, principal, head of business] }
  industries: [car-dealers]
  duty: buy and sell vehicles
  leads: run dealerships and choose their systems
  terms: [used car, trade in, test drive, vehicle finance, forecourt, new car sales, part exchange, f&i, floor plan financing, certified pre owned, fixed ops, auto auction, franchised dealer, buy a car, vehicle appraisal, desking, pcp finance, car showroom]
  buys: [dealer management system, vehicle listings, used vehicles]

- id: distributor
  name: Distributor
  plural: distributors
  near: [retail-buyer, sales]
  titles: [distributor, wholesaler, importer, exporter, wholesale distributor, wine importer, food importer, food broker, equipment dealer, authorised dealer, distribution partner, super stockist, import agent, wholesale merchant, distribuidor, distributeur, distributore, importador, importateur, importeur, grossiste, großhändler, mayorista, grossista]
  areas: [import export, import and export]
  at:
    - { industries: [wholesale, food-distribution, drinks-distribution], titles: [owner, proprietor, general manager, branch manager, principal, partner, dealer, trader, portfolio manager, portfolio director] }
    - { industries: [farm-machinery, farm-supplies], titles: [dealer, dealer principal, branch manager] }
  industries: [wholesale, food-distribution, drinks-distribution]
  duty: buy goods in bulk and supply them to the trade
  leads: decide which brands to carry
  terms: [distribution agreement, trade account, route to market, exclusive territory, wholesale pricing, exclusive distribution, line card, dealer network, sell through, cash and carry, minimum order, trade customers, depletions, brand portfolio, landed cost, three tier, container load, wholesale account, importing goods]
  buys: [wholesale products, freight, warehousing, inventory software]

- id: florist
  name: Florist
  plural: florists
  near: [wedding-planner, shop-owner]
  titles: [florist, floral designer, flower arranger, floral artist, flower shop owner, fleuriste, florista, floristin, bloemist, fiorista]
  areas: [floristry, floral design]
  duty: arrange and sell flowers
  terms: [bouquet, wedding flowers, flower arrangement, cut flowers, floral installation, bridal bouquet, centrepiece, funeral flowers, wreath, dried flowers, buttonhole, hand tied, flower delivery, event flowers, flower arch, seasonal flowers, flower subscription, corsage]
  buys: [cut flowers, vases]
