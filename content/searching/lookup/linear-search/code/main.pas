// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
program Main;

{$mode objfpc}{$H+}

function LinearSearch(const Values: array of Integer;
  Count, Key: Integer): Integer;
var
  I: Integer;
begin
  for I := 0 to Count - 1 do
    if Values[I] = Key then
      Exit(I);
  Result := -1;
end;

// Tablica musi mieć Count + 1 komórek: ostatnią zajmie wartownik.
function SentinelSearch(var Values: array of Integer;
  Count, Key: Integer): Integer;
var
  I: Integer;
begin
  Values[Count] := Key;
  I := 0;
  // Pętla zatrzyma się najpóźniej na wartowniku.
  while Values[I] <> Key do
    Inc(I);
  if I < Count then
    Result := I
  else
    Result := -1;
end;

var
  Values: array of Integer;
  Count, Key, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count + 1);
  for I := 0 to Count - 1 do
    Read(Values[I]);
  Read(Key);

  WriteLn(LinearSearch(Values, Count, Key));
  WriteLn(SentinelSearch(Values, Count, Key));
end.
