// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
program Main;

{$mode objfpc}{$H+}

function GetBit(X: Int32; K: Integer): Integer;
begin
  Result := (X shr K) and 1;
end;

function SetBit(X: Int32; K: Integer): Int32;
begin
  Result := X or (1 shl K);
end;

function ClearBit(X: Int32; K: Integer): Int32;
begin
  Result := X and not (1 shl K);
end;

function ToggleBit(X: Int32; K: Integer): Int32;
begin
  Result := X xor (1 shl K);
end;

function CountOnes(X: Int32): Integer;
var
  Bits: UInt32;
begin
  // W typie ze znakiem odjęcie 1 od -2^31 byłoby przepełnieniem.
  Bits := UInt32(X);
  Result := 0;
  while Bits <> 0 do
  begin
    // Usuwamy najmłodszą jedynkę.
    Bits := Bits and (Bits - 1);
    Inc(Result);
  end;
end;

var
  QueryCount, I, K: Integer;
  X: Int32;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(X, K);
    Write(GetBit(X, K), ' ', SetBit(X, K), ' ', ClearBit(X, K), ' ');
    WriteLn(ToggleBit(X, K), ' ', CountOnes(X));
  end;
end.
