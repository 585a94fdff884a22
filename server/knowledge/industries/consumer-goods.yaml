# Consumer goods: brands that make what people wear and use.
- id: consumer-goods
  name: Consumer goods
  one: a consumer goods company
  field: consumer brands
  near: [retail, food-drink]
  names: [consumer goods, cpg, fmcg, consumer packaged goods, consumer products, consumer brand, fast moving consumer goods, household products]
  cues: [consumer products, consumer goods, consumer brands]
  hints: [brands, goods, products]
  terms: [shelf space, sku, trade promotion, private label, retail listing, shopper marketing, detergent, diapers, product packaging, sell through]
  buyers: [marketing, supply-chain, procurement]

- id: fashion
  name: Fashion
  parent: consumer-goods
  one: a fashion business
  field: fashion
  near: [textiles, luxury]
  names: [fashion, apparel, fashion brand, clothing brand, apparel and fashion, retail apparel and fashion, footwear, clothing company, fashion label, fashion retailer, footwear manufacturing]
  cues: [fashion, apparel, clothing, footwear, shoes, couture, menswear, womenswear, lingerie, swimwear, denim, moda, knitwear, tailors, activewear]
  hints: [wear, label, threads, atelier, style, eyewear]
  terms: [womenswear, menswear, sneakers, handbag, streetwear, lookbook, ready to wear, kidswear, jeans, fashion week, dress, t shirt]
  buyers: [retail-buyer, designer, supply-chain]

- id: beauty
  name: Beauty
  parent: consumer-goods
  one: a beauty or personal care company
  field: beauty and personal care
  near: [salons-spas]
  names: [beauty, cosmetics, skincare, skin care, beauty brand, personal care, personal care product manufacturing, haircare, fragrance]
  cues: [cosmetics, skincare, skin care, fragrances, perfumes, parfums, haircare, cosmetique, kosmetik, cosmeticos, soap]
  hints: [beauty, skin, botanicals, naturals]
  terms: [serum, moisturizer, makeup, shampoo, sunscreen, lipstick, perfume, clean beauty, deodorant, body lotion, cruelty free]

- id: supplements
  name: Supplements
  parent: consumer-goods
  one: a vitamins and supplements company
  field: vitamins and supplements
  near: [food-manufacturing, beauty]
  names: [supplements, nutraceuticals, dietary supplements, vitamins, sports nutrition, supplement brand, consumer health]
  cues: [supplements, nutraceuticals, vitamins, sports nutrition, nutritionals, herbals]
  hints: [nutrition, vita, wellness]
  terms: [probiotic, protein powder, multivitamin, collagen, omega 3, adaptogen, gummies, creatine, electrolyte, herbal remedy]

- id: pet-products
  name: Pet products
  parent: consumer-goods
  one: a pet products business
  field: pet products
  near: [pet-care, veterinary]
  names: [pet products, pet food, pet brand, pet industry, pet supplies, pet store, pet shop, pet retailer]
  cues: [pet food, petfood, pet products, pet supplies, pet nutrition, dog food, pet treats, pet store, pet shop]
  hints: [pet, paws, dog, bark]
  terms: [dog food, cat food, dog treats, kibble, cat litter, leash, chew toy, dog bed, raw feeding, aquarium supplies]

- id: toys
  name: Toys
  parent: consumer-goods
  one: a toy, game or baby products company
  field: toys and children's products
  names: [toys, toy company, toy maker, toys and games, board games, baby products, toy industry, tabletop games]
  cues: [toys, board games, puzzles, spielwaren, juguetes, jouets, baby products]
  hints: [play, kids, baby]
  terms: [board game, plush, doll, action figure, jigsaw, building blocks, stroller, card game, educational toy, toy fair]

- id: sporting-goods
  name: Sporting goods
  parent: consumer-goods
  one: a sports or outdoor goods company
  field: sports and outdoor goods
  near: [fashion, fitness]
  names: [sporting goods, sporting goods manufacturing, sports equipment, outdoor gear, outdoor brand, sportswear, outdoor industry, bike brand, bicycle industry]
  cues: [sporting goods, sportswear, bicycles, bikes, surfboards, outdoor gear, skis, sports equipment, fishing tackle]
  hints: [outdoors, sports, gear, outfitters, athletic, cycles]
  terms: [running shoe, bicycle, e bike, tent, backpack, racket, helmet, camping gear, yoga mat, treadmill, wetsuit]

- id: home-goods
  name: Home goods
  parent: consumer-goods
  one: a home goods company
  field: home goods
  near: [furniture]
  names: [home goods, homeware, housewares, home decor, home furnishings, household appliances, home appliances, kitchenware, household appliance manufacturing, giftware, stationery]
  cues: [homewares, housewares, home decor, candles, cookware, appliances, bedding, kitchenware, rugs, stationery, home furnishings]
  hints: [home, living, lighting, linen]
  terms: [candle, cookware, bedding, tableware, rug, vacuum cleaner, cushion, lamp, towel, greeting card, kitchen gadget]

- id: jewellery
  name: Jewellery and watches
  parent: consumer-goods
  one: a jewellery or watch business
  field: jewellery and watches
  near: [luxury]
  names: [jewellery and watches, jewellery, jeweller, watchmaker, watch brand, fine jewelry, jewelry brand]
  cues: [jewellery, jewellers, jewels, goldsmiths, watch company, joyeria, bijoux, gioielli, juwelier, horlogerie]
  hints: [diamonds, gems, watches, gold]
  terms: [engagement ring, gemstone, diamond, necklace, earrings, lab grown, hallmark, timepiece, bracelet, sterling silver]

- id: luxury
  name: Luxury
  parent: consumer-goods
  one: a luxury house
  field: luxury goods
  near: [fashion, jewellery]
  names: [luxury, luxury goods, luxury brand, luxury goods and jewelry, retail luxury goods and jewelry, luxury house]
  cues: [luxury goods, luxury brands, maroquinerie]
  hints: [luxury, maison, luxe]
  terms: [haute couture, leather goods, clienteling, high jewelry, flagship boutique, made to measure, limited edition, heritage brand, designer handbag, savoir faire]
