// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure MergeHalves(var Values, Buffer: array of Integer;
  Left, Middle, Right: Integer);
var
  I, J, K: Integer;
begin
  for K := Left to Right do
    Buffer[K] := Values[K];
  I := Left;
  J := Middle + 1;
  K := Left;
  while (I <= Middle) and (J <= Right) do
  begin
    // Przy remisie wygrywa lewa połowa: stąd stabilność.
    if Buffer[I] <= Buffer[J] then
    begin
      Values[K] := Buffer[I];
      Inc(I);
    end
    else
    begin
      Values[K] := Buffer[J];
      Inc(J);
    end;
    Inc(K);
  end;
  // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
  while I <= Middle do
  begin
    Values[K] := Buffer[I];
    Inc(I);
    Inc(K);
  end;
end;

// Sortuje fragment od Left do Right włącznie.
procedure SortRange(var Values, Buffer: array of Integer;
  Left, Right: Integer);
var
  Middle: Integer;
begin
  if Left >= Right then
    Exit;
  Middle := Left + (Right - Left) div 2;
  SortRange(Values, Buffer, Left, Middle);
  SortRange(Values, Buffer, Middle + 1, Right);
  MergeHalves(Values, Buffer, Left, Middle, Right);
end;

procedure MergeSort(var Values: array of Integer);
var
  Buffer: array of Integer = nil;
begin
  // Jeden bufor wystarcza wszystkim scaleniom.
  SetLength(Buffer, Length(Values));
  SortRange(Values, Buffer, 0, High(Values));
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  MergeSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
