# Retail: selling to the public, in shops and online.
- id: retail
  name: Retail
  one: a retailer
  field: retail
  near: [consumer-goods, wholesale]
  names: [retail, retailer, retail chain, retail store, retail trade, high street, brick and mortar, stockist, retail industry]
  cues: [retail, stores, retailers, tiendas]
  hints: [shop, mart, outlet, market]
  terms: [merchandising, point of sale, footfall, planogram, shrinkage, store operations, omnichannel, loyalty card, markdown, checkout, category management]
  buyers: [retail-buyer, store-manager, operations]

- id: grocery
  name: Grocery
  parent: retail
  one: a grocer
  field: grocery retail
  near: [convenience-stores, food-distribution]
  names: [grocery, supermarket, grocer, grocery store, grocery chain, retail groceries, food retail, food retailer, natural food store, health food store, food and beverage retail, food co op, deli]
  cues: [supermarket, grocery, grocers, food market, food co op, fresh market, hypermarket, supermercados, supermarche, supermarkt, food stores, natural market, farm shop, delicatessen, iga, health foods]
  hints: [market, foods, mart, fresh, deli]
  terms: [fresh produce, private label, shelf space, category review, slotting fee, deli counter, chilled aisle, own brand, endcap, online grocery]
  buyers: [retail-buyer, store-manager]

- id: ecommerce
  name: E-commerce
  parent: retail
  one: an online retailer
  field: e-commerce
  near: [internet-platforms]
  names: [e-commerce, ecommerce, online retail, online retailer, online store, online shop, dtc, d2c, direct to consumer, online and mail order retail, dtc brand]
  cues: [ecommerce, e commerce, online store, webshop, online retail]
  hints: [shop, direct, online, com]
  terms: [shopify store, cart abandonment, amazon seller, fba, subscription box, dropshipping, average order value, product listing, online checkout, returns management]
  buyers: [marketing, operations, retail-buyer]

- id: department-stores
  name: Department stores
  parent: retail
  one: a department or general merchandise store
  field: general merchandise retail
  names: [department stores, big box, big box retailer, general merchandise, mass retailer, discount store, warehouse club, mass merchant]
  cues: [department store, kaufhaus, grands magasins, almacenes, variety store]
  terms: [concession, shop in shop, beauty hall, seasonal range, own label, open to buy, window display, homeware floor, gift registry, vendor compliance]
  buyers: [retail-buyer, store-manager]

- id: specialty-retail
  name: Specialty retail
  parent: retail
  one: a specialist retailer
  field: specialist retail
  names: [specialty retail, speciality retail, specialty retailer, independent retailer, independent shop, gift shop, hardware store, garden center, home improvement retailer, florist, liquor store, boutique store, retail appliances electrical and electronic equipment, retail furniture and home furnishings]
  cues: [boutique, gift shop, gifts, garden center, florist, hardware store, home improvement, liquors, bottle shop, bike shop, antiques, emporium, wine shop, toy shop, music store]
  hints: [shop, hardware, flowers, outfitters, mercantile]
  terms: [shop floor sales, gift wrap, diy, wholesale order, trade show buying, consignment, window display, bouquet, special order, local makers]
  buyers: [retail-buyer, store-manager]

- id: bookshops
  name: Bookshops
  parent: retail
  one: a bookseller
  field: bookselling
  near: [book-publishing]
  names: [bookshops, bookstore, book shop, book store, bookseller, retail books and printed news, independent bookstore]
  cues: [bookshop, bookstore, booksellers, book shop, book store, librairie, libreria, buchhandlung, livraria, boekhandel]
  hints: [books]
  terms: [author event, book signing, handselling, staff picks, book club, secondhand books, bestseller table, sale or return, preorder, rare books]

- id: car-dealers
  name: Car dealers
  parent: retail
  one: a vehicle dealer
  field: vehicle sales
  near: [automotive, auto-repair]
  names: [car dealers, car dealership, auto dealer, dealership, auto dealership, retail motor vehicles, dealer group, motor trade, automotive retail, truck dealer]
  cues: [auto group, motor group, auto sales, car sales, dealership, autohaus, used cars, auto mall, automotive group, motorcars, truck center, toyota of, honda of, bmw of, ford of, chevrolet, chrysler dodge jeep, buick gmc, concesionario]
  hints: [motors, cars, auto]
  terms: [test drive, trade in, used car, f and i, showroom, dealer management system, certified pre owned, floor plan finance, service lane, forecourt]

- id: convenience-stores
  name: Convenience stores
  parent: retail
  one: a convenience or fuel retailer
  field: convenience retail
  near: [grocery]
  names: [convenience stores, c store, corner shop, gas station, petrol station, forecourt retailer, retail gasoline, convenience retail, truck stop, vending]
  cues: [convenience, mini mart, minimart, food mart, service station, gas station, petrol station, truck stop, travel centers, newsagents, vending, forecourts]
  hints: [mart, express, stop]
  terms: [food to go, fuel pump, impulse purchase, lottery, tobacco, vending machine, grab and go, symbol group, fountain drinks, car wash]
