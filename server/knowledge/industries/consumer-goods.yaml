# Consumer goods: brands that make what people wear and use.
- id: consumer-goods
  name: Consumer goods
  one: a consumer goods company
  field: consumer brands
  near: [retail, food-drink]
  names: [consumer goods, cpg, fmcg, consumer packaged goods, consumer products, consumer brand, fast moving consumer goods, household products, consumer, consumer company, cpg brand, cpg company, consumer products company, soap and cleaning product manufacturing, tobacco, tobacco manufacturing, challenger brand]
  cues: [consumer products, consumer goods, consumer brands]
  hints: [brands, goods, products]
  terms: [shelf space, sku, trade promotion, private label, retail listing, shopper marketing, detergent, diapers, product packaging, sell through, household cleaner, cleaning products, dish soap, laundry detergent, air freshener, toilet paper, paper towels, trash bags, toothpaste, toothbrush, razors, feminine care, period products, baby wipes, nappies, home care products, refillable products, cigarettes, nicotine pouch, brand portfolio, line extension, retail distribution, retail velocity, trade spend, trade marketing, in store demo, product sampling, household penetration, route to market, price pack]
  buyers: [marketing, supply-chain, procurement]

- id: fashion
  name: Fashion
  parent: consumer-goods
  one: a fashion business
  field: fashion
  near: [textiles, luxury]
  names: [fashion, apparel, fashion brand, clothing brand, apparel and fashion, retail apparel and fashion, footwear, clothing company, fashion label, fashion retailer, footwear manufacturing, clothing, apparel brand, apparel company, clothing retailer, clothing store, clothing line, fashion house, shoe brand, fashion accessories manufacturing, wholesale apparel and sewing supplies, wholesale footwear, clothing and apparel, fashion boutique, handbag manufacturing]
  cues: [fashion, apparel, clothing, footwear, shoes, couture, menswear, womenswear, lingerie, swimwear, denim, moda, knitwear, tailors, activewear]
  hints: [wear, label, threads, atelier, style, eyewear]
  terms: [womenswear, menswear, sneakers, handbag, streetwear, lookbook, ready to wear, kidswear, jeans, fashion week, dress, t shirt, activewear, athleisure, swimwear, lingerie, underwear, loungewear, outerwear, workwear, childrenswear, maternity wear, plus size, hosiery, socks, shoes, boots, hoodie, shirts, bespoke suits, scarves, hats, sunglasses, fashion accessories, capsule collection, fast fashion, slow fashion, sustainable fashion, vintage clothing, catwalk, tech pack, clothes]
  buyers: [retail-buyer, designer, supply-chain]

- id: beauty
  name: Beauty
  parent: consumer-goods
  one: a beauty or personal care company
  field: beauty and personal care
  near: [salons-spas]
  names: [beauty, cosmetics, skincare, skin care, beauty brand, personal care, personal care product manufacturing, haircare, fragrance, cosmetics brand, cosmetics company, skincare brand, beauty company, beauty industry, beauty retailer, personal care products, soap bar, shampoo bar]
  cues: [cosmetics, skincare, skin care, fragrances, perfumes, parfums, haircare, cosmetique, kosmetik, cosmeticos, soap]
  hints: [beauty, skin, botanicals, naturals]
  terms: [serum, moisturizer, makeup, shampoo, sunscreen, lipstick, perfume, clean beauty, deodorant, body lotion, cruelty free, cleanser, toner, face cream, face mask, retinol, hyaluronic acid, anti aging, acne, spf, mascara, eyeshadow, concealer, lip balm, nail polish, hair conditioner, hair dye, hair styling products, textured hair, body wash, body care, bath bomb, handmade soap, beard oil, mens grooming, essential oils, eau de parfum, k beauty, color cosmetics, cosmetic formulation, self tan]

- id: supplements
  name: Supplements
  parent: consumer-goods
  one: a vitamins and supplements company
  field: vitamins and supplements
  near: [food-manufacturing, beauty]
  names: [supplements, nutraceuticals, dietary supplements, vitamins, sports nutrition, supplement brand, consumer health, supplement company, vitamin brand, nutrition brand, wellness brand, natural health products]
  cues: [supplements, nutraceuticals, vitamins, sports nutrition, nutritionals, herbals]
  hints: [nutrition, vita, wellness]
  terms: [probiotic, protein powder, multivitamin, collagen, omega 3, adaptogen, gummies, creatine, electrolyte, herbal remedy, prebiotic, gut health, fish oil, vitamin d, magnesium, melatonin, ashwagandha, turmeric, nootropic, functional mushrooms, greens powder, superfood, pre workout, whey protein, amino acids, meal replacement, softgel, prenatal vitamins, immune support, sleep aid, joint support, botanical extract, herbal supplement, ayurvedic, dshea, supplement facts, personalized nutrition, hydration mix, antioxidant, food supplement]

- id: pet-products
  name: Pet products
  parent: consumer-goods
  one: a pet products business
  field: pet products
  near: [pet-care, veterinary]
  names: [pet products, pet food, pet brand, pet industry, pet supplies, pet store, pet shop, pet retailer, pet company, pet food brand, pet food maker, pet tech, pets]
  cues: [pet food, petfood, pet products, pet supplies, pet nutrition, dog food, pet treats, pet store, pet shop]
  hints: [pet, paws, dog, bark]
  terms: [dog food, cat food, dog treats, kibble, cat litter, leash, chew toy, dog bed, raw feeding, aquarium supplies, pet treats, cat treats, dog chew, dental chew, wet food, freeze dried treats, grain free, fresh dog food, puppy food, pet nutrition, pet supplements, pet accessories, pet toys, dog toys, dog collar, dog harness, dog crate, pet carrier, cat tree, scratching post, litter box, poop bags, pet shampoo, pet tracker, pet feeder, bird seed, reptile supplies, pet specialty, aafco, pet parents]

- id: toys
  name: Toys
  parent: consumer-goods
  one: "a toy, game or baby products company"
  field: toys and children's products
  names: [toys, toy company, toy maker, toys and games, board games, baby products, toy industry, tabletop games, toy brand, toy manufacturer, baby brand, board game publisher, toy store]
  cues: [toys, board games, puzzles, spielwaren, juguetes, jouets, baby products]
  hints: [play, kids, baby]
  terms: [plush, doll, action figure, jigsaw, building blocks, stroller, card game, educational toy, toy fair, stuffed animal, soft toy, wooden toys, stem toys, construction toys, puzzles, playset, dollhouse, ride on, remote control car, model kit, miniatures, trading cards, party game, tabletop, craft kit, sensory toys, preschool toys, outdoor toys, licensed toys, toy safety, en71, pushchair, pram, baby carrier, baby monitor, baby bottle, teether, crib, child car seat]

- id: sporting-goods
  name: Sporting goods
  parent: consumer-goods
  one: a sports or outdoor goods company
  field: sports and outdoor goods
  near: [fashion, fitness]
  names: [sporting goods, sporting goods manufacturing, sports equipment, outdoor gear, outdoor brand, sportswear, outdoor industry, bike brand, bicycle industry, sports brand, sports retailer, outdoor retailer, bike manufacturer, bike shop, wholesale recreational goods]
  cues: [sporting goods, sportswear, bicycles, bikes, surfboards, outdoor gear, skis, sports equipment, fishing tackle]
  hints: [outdoors, sports, gear, outfitters, athletic, cycles]
  terms: [running shoe, bicycle, e bike, tent, backpack, racket, helmet, camping gear, yoga mat, treadmill, wetsuit, sleeping bag, hiking boots, climbing gear, skis, snowboard, surfboard, paddleboard, kayak, skateboard, fishing rod, fishing tackle, hunting gear, archery, golf balls, tennis racket, pickleball paddle, hockey stick, baseball bat, team uniforms, teamwear, cleats, dumbbell, fitness equipment, exercise bike, mountain bike, road bike, cycling apparel, technical apparel, base layer, boxing gloves]

- id: home-goods
  name: Home goods
  parent: consumer-goods
  one: a home goods company
  field: home goods
  near: [furniture]
  names: [home goods, homeware, housewares, home decor, home furnishings, household appliances, home appliances, kitchenware, household appliance manufacturing, giftware, stationery, homeware brand, home brand, appliance maker, cutlery and handtool manufacturing, wholesale furniture and home furnishings, home and garden, gift brand]
  cues: [homewares, housewares, home decor, candles, cookware, appliances, bedding, kitchenware, rugs, stationery, home furnishings]
  hints: [home, living, lighting, linen]
  terms: [candle, cookware, bedding, tableware, rug, vacuum cleaner, cushion, lamp, towel, greeting card, kitchen gadget, bakeware, cutlery, dinnerware, glassware, drinkware, kitchen knives, frying pan, food storage, small appliances, blender, air fryer, coffee maker, refrigerator, washing machine, dishwasher, white goods, air purifier, duvet, pillow, bed sheets, blanket, curtains, home textiles, home fragrance, reed diffuser, vase, wall art, light fixtures, home organization, notebooks]

- id: jewellery
  name: Jewellery and watches
  parent: consumer-goods
  one: a jewellery or watch business
  field: jewellery and watches
  near: [luxury]
  names: [jewellery and watches, jewellery, jeweller, watchmaker, watch brand, fine jewelry, jewelry brand, jewelry store, jewelry company, jewelry maker, watch company, jewelry business]
  cues: [jewellery, jewellers, jewels, goldsmiths, watch company, joyeria, bijoux, gioielli, juwelier, horlogerie]
  hints: [diamonds, gems, watches, gold]
  terms: [engagement ring, gemstone, diamond, necklace, earrings, lab grown, hallmark, timepiece, bracelet, sterling silver, wedding band, wedding ring, pendant, bangle, brooch, cufflinks, signet ring, gold jewelry, costume jewelry, demi fine, bespoke jewelry, estate jewelry, pearls, sapphire, emerald, moissanite, carat, platinum, precious stones, stone setting, goldsmithing, silversmithing, gemology, diamond grading, jewelry repair, wristwatch, mechanical watch, chronograph, horology, watch repair]

- id: luxury
  name: Luxury
  parent: consumer-goods
  one: a luxury house
  field: luxury goods
  near: [fashion, jewellery]
  names: [luxury, luxury goods, luxury brand, luxury goods and jewelry, retail luxury goods and jewelry, luxury house, luxury group, luxury sector, wholesale luxury goods and jewelry, luxury retailer]
  cues: [luxury goods, luxury brands, maroquinerie]
  hints: [luxury, maison, luxe]
  terms: [haute couture, leather goods, clienteling, high jewelry, flagship boutique, made to measure, heritage brand, designer handbag, savoir faire, luxury fashion, luxury retail, luxury watches, luxury lifestyle, luxury resale, luxury consumer, quiet luxury, designer label, designer brands, couture, haute horlogerie, maison, fine leather, exotic leather, cashmere, silk scarves, monogram, trunk show, private shopping, vip clients, travel retail, selective distribution, niche perfume, fine crystal, writing instruments, master craftsmanship, savile row, prestige brand, ultra luxury, affluent consumers]
