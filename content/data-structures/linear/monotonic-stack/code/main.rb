# Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
# Wejście: n, a potem n nieujemnych wysokości słupków.
# Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.

def find_next_greater(values)
  next_greater = Array.new(values.size, -1)
  # Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
  stack = []
  values.each_with_index do |value, i|
    next_greater[stack.pop] = i while stack.any? && values[stack.last] < value
    stack.push(i)
  end
  next_greater
end

def find_largest_area(heights)
  largest_area = 0
  stack = []
  # Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
  (heights + [0]).each_with_index do |height, right|
    while stack.any? && heights[stack.last] > height
      top = stack.pop
      # Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
      left = stack.last || -1
      largest_area = [largest_area, heights[top] * (right - left - 1)].max
    end
    stack.push(right)
  end
  largest_area
end

def main
  heights = $stdin.read.split.drop(1).map(&:to_i)
  puts find_next_greater(heights).join(" ")
  puts find_largest_area(heights)
end

main if __FILE__ == $PROGRAM_NAME
