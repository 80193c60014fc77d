# Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
# Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
# Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.

class DynamicArray
  attr_reader :size

  def initialize
    # Ta tablica udaje blok pamięci: nigdy nie zmieniamy jej długości.
    @items = Array.new(1)
    @size = 0
  end

  def capacity
    @items.size
  end

  def [](index)
    check_index(index, size - 1)
    @items[index]
  end

  def []=(index, value)
    check_index(index, size - 1)
    @items[index] = value
  end

  def append(value)
    insert(size, value)
  end

  def insert(index, value)
    check_index(index, size)
    resize_block(2 * capacity) if size == capacity
    # Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
    size.downto(index + 1) { |j| @items[j] = @items[j - 1] }
    @items[index] = value
    @size += 1
    self
  end

  def remove(index)
    value = self[index]
    index.upto(size - 2) { |j| @items[j] = @items[j + 1] }
    @size -= 1
    # Referencja w wolnej komórce blokowałaby odśmiecanie.
    @items[size] = nil
    resize_block(capacity / 2) if capacity > 1 && 4 * size <= capacity
    value
  end

  def to_a
    @items.first(size)
  end

  private

  def check_index(index, max_index)
    return if index.between?(0, max_index)

    raise IndexError, "invalid index #{index}"
  end

  def resize_block(new_capacity)
    @items = Array.new(new_capacity) { |i| @items[i] }
  end
end

def main
  array = DynamicArray.new
  gets.to_i.times do
    case gets.split
    in ["append", value] then array.append(value.to_i)
    in ["insert", index, value] then array.insert(index.to_i, value.to_i)
    in ["set", index, value] then array[index.to_i] = value.to_i
    in ["remove", index] then puts array.remove(index.to_i)
    in ["get", index] then puts array[index.to_i]
    end
  rescue IndexError
    puts "BRAK"
  end
  puts "#{array.size} #{array.capacity}"
  puts array.to_a.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
