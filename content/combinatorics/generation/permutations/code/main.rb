# Generowanie permutacji: wypisuje je w porządku leksykograficznym.
# Wejście: n, a potem n liczb, które mogą się powtarzać.
# Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.

# Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
def advance_permutation(values)
  # Nierosnącej końcówki nie da się już zwiększyć.
  i = values.size - 2
  i -= 1 while i >= 0 && values[i] >= values[i + 1]
  return false if i.negative?

  j = values.rindex { |value| value > values[i] }
  values[i], values[j] = values[j], values[i]
  # Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
  left = i + 1
  right = values.size - 1
  while left < right
    values[left], values[right] = values[right], values[left]
    left += 1
    right -= 1
  end
  true
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.first(n).sort
  permutation_count = 0
  loop do
    puts values.join(' ')
    permutation_count += 1
    break unless advance_permutation(values)
  end
  puts permutation_count
end

main if __FILE__ == $PROGRAM_NAME
