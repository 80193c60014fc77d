// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

// Pary są rozłączne, więc można by je porównywać równolegle.
procedure ApplyLayer(var Values: array of Integer; Mask: Integer);
var
  I, J, Larger: Integer;
begin
  for I := 0 to High(Values) do
  begin
    J := I xor Mask;
    // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
    if (I < J) and (J < Length(Values)) and (Values[I] > Values[J]) then
    begin
      Larger := Values[I];
      Values[I] := Values[J];
      Values[J] := Larger;
    end;
  end;
end;

procedure BitonicSort(var Values: array of Integer);
var
  BlockSize, Distance: Integer;
begin
  BlockSize := 2;
  // Na początku fazy obie połowy każdego bloku są posortowane.
  while BlockSize div 2 < Length(Values) do
  begin
    // Maska z samych jedynek łączy elementy bloku lustrzanie.
    ApplyLayer(Values, BlockSize - 1);
    Distance := BlockSize div 4;
    while Distance > 0 do
    begin
      ApplyLayer(Values, Distance);
      Distance := Distance div 2;
    end;
    BlockSize := 2 * BlockSize;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  BitonicSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
