# Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
# Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
# Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
require "set"

# Zwraca literały, które wystarczą do spełnienia formuły.
def dpll(formula)
  return Set.new if formula.empty?

  choose_candidates(formula).each do |literal|
    model = dpll(simplify_formula(formula, literal))
    return model.add(literal) if model
  end
  nil
end

def choose_candidates(formula)
  shortest = formula.min_by(&:size)
  # Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
  return shortest if shortest.size <= 1

  literals = formula.flatten.to_set
  pure_literal = literals.find { |literal| !literals.include?(-literal) }
  # Negacji czystego literału nie trzeba próbować.
  pure_literal ? [pure_literal] : [shortest.first, -shortest.first]
end

def simplify_formula(formula, literal)
  formula.filter_map do |clause|
    clause - [-literal] unless clause.include?(literal)
  end
end

def main
  n, _m, *numbers = $stdin.read.split.map(&:to_i)
  formula = numbers.slice_after(0).map { |clause| clause[...-1] }

  model = dpll(formula)

  if model
    values = (1..n).map { |variable| model.include?(variable) ? 1 : 0 }
    puts "TAK", values.join(" ")
  else
    puts "NIE"
  end
end

main if __FILE__ == $PROGRAM_NAME
