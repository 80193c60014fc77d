# Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
# Wejście: n i x, a potem n liczb.
# Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.

def partition_dutch_flag!(values, pivot)
  # Mniejsze są przed left, równe w [left, i), a większe od right.
  left = 0
  i = 0
  right = values.size
  while i < right
    if values[i] < pivot
      values[i], values[left] = values[left], values[i]
      left += 1
      i += 1
    elsif values[i] > pivot
      # Z prawej przychodzi element niezbadany, więc i nie rośnie.
      right -= 1
      values[i], values[right] = values[right], values[i]
    else
      i += 1
    end
  end
  [left, right]
end

def main
  count, pivot, *numbers = $stdin.read.split.map(&:to_i)
  values = numbers.first(count)
  left, right = partition_dutch_flag!(values, pivot)
  puts "#{left} #{right}"
  puts values.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
