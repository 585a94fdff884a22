# Retail: selling to the public, in shops and online.
- id: retail
  name: Retail
  one: a retailer
  field: retail
  near: [consumer-goods, wholesale]
  names: [retail, retailer, retail chain, retail store, retail trade, high street, brick and mortar, stockist, retail industry, shop, store, chain store, retail business, retail company, retail group, retail brand, commerce and shopping, retail sector, multiple retailer]
  cues: [retail, stores, retailers, tiendas]
  hints: [shop, mart, outlet, market]
  terms: [merchandising, point of sale, footfall, planogram, shrinkage, store operations, omnichannel, loyalty card, markdown, checkout, category management, in store, storefront, shoppers, foot traffic, store layout, store design, store fit out, store opening, store estate, store associates, visual merchandising, assortment planning, range planning, replenishment, stockroom, out of stock, stocktake, shelf edge, electronic shelf label, self checkout, epos, click and collect, basket size, like for like, same store sales, pop up shop, flagship store, shoplifting, black friday, retail sales]
  buyers: [retail-buyer, store-manager, operations]

- id: grocery
  name: Grocery
  parent: retail
  one: a grocer
  field: grocery retail
  near: [convenience-stores, food-distribution]
  names: [grocery, supermarket, grocer, grocery store, grocery chain, retail groceries, food retail, food retailer, natural food store, health food store, food and beverage retail, food co op, deli, supermarket chain, natural grocer, specialty grocer, independent grocer, food store, greengrocer, delicatessen, organic grocer, discounter, farm shop]
  cues: [supermarket, grocery, grocers, food market, food co op, fresh market, hypermarket, supermercados, supermarche, supermarkt, food stores, natural market, farm shop, delicatessen, iga, health foods]
  hints: [market, foods, mart, fresh, deli]
  terms: [fresh produce, private label, shelf space, category review, slotting fee, deli counter, chilled aisle, own brand, endcap, online grocery, grocery delivery, grocery aisle, center store, produce department, meat counter, fish counter, in store bakery, prepared foods, bulk bins, frozen aisle, store brand, shelf placement, range review, listing fee, free fill, weekly circular, weekly shop, shopping cart, curbside pickup, date code, fresh food, organic produce, natural channel, food shopping, grocery buyer, on shelf availability, planogram reset, local suppliers, household essentials]
  buyers: [retail-buyer, store-manager]

- id: ecommerce
  name: E-commerce
  parent: retail
  one: an online retailer
  field: e-commerce
  near: [internet-platforms, specialty-retail]
  names: [e-commerce, ecommerce, online retail, online retailer, online store, online shop, dtc, d2c, direct to consumer, online and mail order retail, dtc brand, online brand, online seller, e tailer, webshop, ecommerce brand, ecommerce company, internet retail, mail order, online shopping, dtc company]
  cues: [ecommerce, e commerce, online store, webshop, online retail]
  hints: [shop, direct, online, com]
  terms: [shopify store, cart abandonment, amazon seller, fba, subscription box, dropshipping, average order value, product listing, online checkout, returns management, shopify, woocommerce, magento, online sales, online orders, online storefront, marketplace seller, amazon marketplace, amazon ppc, buy box, etsy shop, tiktok shop, social commerce, live shopping, headless commerce, subscription commerce, quick commerce, cross border ecommerce, product page, product feed, product reviews, conversion rate, repeat purchase, free shipping, flash sale, unboxing, post purchase, meal kit, recommerce, sold online]
  buyers: [marketing, operations, retail-buyer, ecommerce-manager]

- id: department-stores
  name: Department stores
  parent: retail
  one: a department or general merchandise store
  field: general merchandise retail
  near: [specialty-retail, grocery]
  names: [department stores, big box, big box retailer, general merchandise, mass retailer, discount store, warehouse club, mass merchant, dollar store, off price retailer, variety store, general merchandise retailer, superstore, hypermarket, discount retailer]
  cues: [department store, kaufhaus, grands magasins, almacenes, variety store]
  terms: [shop in shop, beauty hall, seasonal range, own label, open to buy, window display, homeware floor, gift registry, vendor compliance, concession stand brands, softlines, hardlines, off price, closeout, everyday low price, anchor store, store card, beauty counter, food hall concession, designer floor, personal shopper, seasonal aisle, holiday windows, doorbuster, clearance sale, line review, retail link, otif, routing guide, vendor portal, club pack, pallet display, mass retail, mass market retail, exclusive range, supercenter, layaway, multi category, general merchandise buying]
  buyers: [retail-buyer, store-manager]

- id: specialty-retail
  name: Specialty retail
  parent: retail
  one: a specialist retailer
  field: specialist retail
  near: [department-stores]
  names: [specialty retail, speciality retail, specialty retailer, independent retailer, independent shop, gift shop, hardware store, garden center, home improvement retailer, florist, liquor store, boutique store, retail appliances electrical and electronic equipment, retail furniture and home furnishings, boutique, specialty store, retail florists, retail art supplies, retail musical instruments, retail office equipment, retail office supplies and gifts, retail building materials and garden equipment, retail recyclable materials and used merchandise, furniture store, electronics retailer, wine shop, off licence, flower shop, diy store, bottle shop, antique shop]
  cues: [boutique, gift shop, gifts, garden center, florist, hardware store, home improvement, liquors, bottle shop, bike shop, antiques, emporium, wine shop, toy shop, music store]
  hints: [shop, hardware, flowers, outfitters, mercantile]
  terms: [shop floor sales, gift wrap, diy, wholesale order, trade show buying, consignment, window display, bouquet, special order, local makers, gifts, souvenirs, art supplies, craft supplies, party supplies, hobby supplies, garden supplies, home improvement products, flower delivery, floral arrangements, antiques, vintage goods, secondhand goods, pawn, record store, comic shop, vape shop, concept store, curated selection, independent brands, shop local, main street shop, gift show, wholesale marketplace, line sheet, opening order, shop window, stocking fillers, gift baskets, showroom sales]
  buyers: [retail-buyer, store-manager, shop-owner]

- id: bookshops
  name: Bookshops
  parent: retail
  one: a bookseller
  field: bookselling
  near: [book-publishing]
  names: [bookshops, bookstore, book shop, book store, bookseller, retail books and printed news, independent bookstore, book retailer, indie bookshop, bookstore chain, bookselling]
  cues: [bookshop, bookstore, booksellers, book shop, book store, librairie, libreria, buchhandlung, livraria, boekhandel]
  hints: [books]
  terms: [author event, book signing, handselling, staff picks, book club, secondhand books, bestseller table, sale or return, preorder, rare books, used books, antiquarian, first editions, signed copies, new releases, bestsellers, book tokens, book subscription, book recommendations, author reading, author visit, book table, shelf talker, book buying, book wholesaler, book returns, remainders, advance reader copy, indie next, booktok, school book fair, campus store, course books, childrens section, local authors, book lovers, out of print, face out, reading group]
  buyers: [bookseller]

- id: car-dealers
  name: Car dealers
  parent: retail
  one: a vehicle dealer
  field: vehicle sales
  near: [automotive, auto-repair]
  names: [car dealers, car dealership, auto dealer, dealership, auto dealership, retail motor vehicles, dealer group, motor trade, automotive retail, truck dealer, motor dealer, motor group, auto group, auto retailer, used car dealer, motorcycle dealer, rv dealer, franchised dealer]
  cues: [auto group, motor group, auto sales, car sales, dealership, autohaus, used cars, auto mall, automotive group, motorcars, truck center, toyota of, honda of, bmw of, ford of, chevrolet, chrysler dodge jeep, buick gmc, concesionario]
  hints: [motors, cars, auto]
  terms: [test drive, trade in, used car, f and i, showroom, dealer management system, certified pre owned, floor plan finance, service lane, forecourt, new cars, pre owned vehicles, approved used, vehicle sales, car sales, car buying, part exchange, vehicle inventory, vehicle appraisal, vehicle history, car lot, auto auction, remarketing, reconditioning, fixed ops, aftersales, service drive, extended warranty, gap insurance, pcp finance, lease deals, dealer principal, dealer franchise, dealer financing, digital retailing, fleet sales, days in stock, msrp, powersports, buy here]
  buyers: [car-dealer]

- id: convenience-stores
  name: Convenience stores
  parent: retail
  one: a convenience or fuel retailer
  field: convenience retail
  near: [grocery]
  names: [convenience stores, c store, corner shop, gas station, petrol station, forecourt retailer, retail gasoline, convenience retail, truck stop, vending, bodega, newsagent, service station, fuel retailer, mini mart, vending operator, convenience chain, kirana]
  cues: [convenience, mini mart, minimart, food mart, service station, gas station, petrol station, truck stop, travel centers, newsagents, vending, forecourts]
  hints: [mart, express, stop]
  terms: [food to go, fuel pump, impulse purchase, lottery, tobacco, vending machine, grab and go, symbol group, fountain drinks, car wash, forecourt, fuel retail, pay at pump, fuel margin, wet stock, roller grill, hot food counter, meal deal, slush, beer cave, cold vault, single serve, snacks and drinks, confectionery aisle, top up shop, age verification, vapes, lottery tickets, micro market, unattended retail, smart fridge, kiosk, travel plaza, motorway services, inside sales mix, price marked pack, cigarette gantry, open late, neighborhood store, autonomous store]
