// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure SwapValues(var First, Second: Integer);
var
  Saved: Integer;
begin
  Saved := First;
  First := Second;
  Second := Saved;
end;

// Przesiewa w dół w kopcu złożonym z pierwszych Size elementów.
procedure SiftDown(var Values: array of Integer; Parent, Size: Integer);
var
  Child: Integer;
begin
  while 2 * Parent + 1 < Size do
  begin
    Child := 2 * Parent + 1;
    // Tylko większe dziecko może zostać rodzicem drugiego.
    if (Child + 1 < Size) and (Values[Child + 1] > Values[Child]) then
      Inc(Child);
    if Values[Parent] >= Values[Child] then
      Break;
    SwapValues(Values[Parent], Values[Child]);
    Parent := Child;
  end;
end;

procedure HeapSort(var Values: array of Integer);
var
  Parent, Size: Integer;
begin
  // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
  for Parent := Length(Values) div 2 - 1 downto 0 do
    SiftDown(Values, Parent, Length(Values));
  // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
  for Size := High(Values) downto 1 do
  begin
    SwapValues(Values[0], Values[Size]);
    SiftDown(Values, 0, Size);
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

  HeapSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
