// Invented students' names, put together from first names and surnames common in Rio Grande do Sul.
import { createRandom } from './random.js';

const FIRST_NAMES =
  `Alice, Amanda, Ana Clara, André, Antônia, Arthur, Augusto, Bernardo, Bianca, Bibiana, Brenda,
  Camila, Carolina, Cauã, Cecília, Daniel, Davi, Débora, Diego, Douglas, Eduarda, Emanuel, Érica, Felipe, Fernanda,
  Gabriela, Giovana, Guilherme, Gustavo, Heitor, Helena, Henrique, Ícaro, Isadora, Jéssica, João Pedro, Joaquim,
  Júlia, Kauane, Larissa, Laura, Leonardo, Letícia, Lívia, Lorenzo, Lucas, Luíza, Maiara, Manuela, Mariana, Mateus,
  Miguel, Murilo, Natália, Nícolas, Otávio, Pâmela, Pietra, Rafael, Raíssa, Renan, Rodrigo, Samuel, Sofia, Tainá,
  Thiago, Valentina, Vinícius, Vitória, Wesley, William, Yasmin`.split(/,\s+/);

const SURNAMES =
  `Almeida, Antunes, Barcellos, Becker, Bertoldi, Bittencourt, Borba, Brum, Cardoso, Carvalho, Corrêa,
  Dalla Costa, Dornelles, Dutra, Fagundes, Ferrari, Flores, Fontoura, Fraga, Gonçalves, Goulart, Hoffmann, Klein,
  Kowalski, Kuhn, Lemos, Machado, Marques, Medeiros, Menegat, Müller, Nunes, Oliveira, Pacheco, Peixoto, Pereira,
  Prestes, Rech, Ribeiro, Rossato, Santos, Schmitt, Schneider, Severo, Silveira, Soares, Teixeira, Trindade,
  Vargas, Weber, Xavier, Zanella`.split(/,\s+/);

const alphabetical = new Intl.Collator('pt-BR').compare;

/** `count` different names in roll order. No first name comes twice until all have been used. */
export function studentNames(seed, count) {
  const random = createRandom(`names/${seed}`);
  const names = new Set();
  let unused = [];
  while (names.size < count) {
    if (unused.length === 0) unused = [...FIRST_NAMES];
    const [first] = unused.splice(random.below(unused.length), 1);
    const surnames = new Set([random.pick(SURNAMES)]);
    if (random.chance(0.6)) surnames.add(random.pick(SURNAMES));
    names.add([first, ...surnames].join(' '));
  }
  return [...names].sort(alphabetical);
}
