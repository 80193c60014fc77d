// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
program Main;

{$mode objfpc}{$H+}

type
  TRow = array of Int64;

function StirlingSecondKind(N: Integer): TRow;
var
  I, K: Integer;
begin
  Result := nil;
  SetLength(Result, N + 1);
  Result[0] := 1;
  for I := 1 to N do
  begin
    // Element I tworzy nowy blok albo dołącza do jednego z K bloków.
    for K := I downto 1 do
      Result[K] := Result[K - 1] + K * Result[K];
    Result[0] := 0;
  end;
end;

function StirlingFirstKind(N: Integer): TRow;
var
  I, K: Integer;
begin
  Result := nil;
  SetLength(Result, N + 1);
  Result[0] := 1;
  for I := 1 to N do
  begin
    // Element I tworzy nowy cykl albo staje za jednym z I - 1 innych.
    for K := I downto 1 do
      Result[K] := Result[K - 1] + (I - 1) * Result[K];
    Result[0] := 0;
  end;
end;

function BellNumber(N: Integer): Int64;
var
  Value: Int64;
begin
  Result := 0;
  for Value in StirlingSecondKind(N) do
    Inc(Result, Value);
end;

procedure PrintRow(const Row: TRow);
var
  K: Integer;
begin
  Write(Row[0]);
  for K := 1 to High(Row) do
    Write(' ', Row[K]);
  WriteLn;
end;

var
  N: Integer;
begin
  Read(N);
  PrintRow(StirlingSecondKind(N));
  WriteLn(BellNumber(N));
  PrintRow(StirlingFirstKind(N));
end.
