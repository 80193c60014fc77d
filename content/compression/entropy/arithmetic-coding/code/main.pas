// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
program Main;

{$mode objfpc}{$H+}

const
  AlphabetSize = 256;
  Precision = 32;
  Full = Int64(1) shl Precision;
  Half = Full div 2;
  Quarter = Full div 4;

type
  // Pole X podaje, ile znaków tekstu ma kod mniejszy niż X.
  TModel = array[0..AlphabetSize] of Integer;

  // Przedział [Low, High), w którym Full oznacza jedynkę.
  TInterval = record
    Low, High: Int64;
  end;

const
  UnitInterval: TInterval = (Low: 0; High: Full);

procedure NarrowToSymbol(var Interval: TInterval; Symbol: Integer;
  const Starts: TModel);
var
  Width: Int64;
  N: Integer;
begin
  N := Starts[AlphabetSize];
  Width := Interval.High - Interval.Low;
  Interval.High := Interval.Low + Width * Starts[Symbol + 1] div N;
  Interval.Low := Interval.Low + Width * Starts[Symbol] div N;
end;

// Skaluje przedział, jeśli można, a użyte przesunięcie zapisuje w Offset.
function DoubleWidth(var Interval: TInterval; out Offset: Int64): Boolean;
begin
  if Interval.High <= Half then
    Offset := 0
  else if Interval.Low >= Half then
    Offset := Half
  else if (Interval.Low >= Quarter) and (Interval.High <= Half + Quarter) then
    Offset := Quarter
  else
    Exit(False);
  Interval.Low := 2 * (Interval.Low - Offset);
  Interval.High := 2 * (Interval.High - Offset);
  Result := True;
end;

function BuildModel(const Text: string): TModel;
var
  Symbol: Char;
  I: Integer;
begin
  Result := Default(TModel);
  for Symbol in Text do
    Inc(Result[Ord(Symbol) + 1]);
  for I := 1 to AlphabetSize do
    Inc(Result[I], Result[I - 1]);
end;

function EncodeArithmetic(const Text: string; const Starts: TModel): string;
var
  Interval: TInterval;
  Symbol: Char;
  Offset: Int64;
  PendingCount: Integer = 0;
begin
  Interval := UnitInterval;
  Result := '';
  for Symbol in Text do
  begin
    NarrowToSymbol(Interval, Ord(Symbol), Starts);
    while DoubleWidth(Interval, Offset) do
      if Offset = Quarter then
        Inc(PendingCount)
      else
      begin
        if Offset = 0 then
          Result := Result + '0' + StringOfChar('1', PendingCount)
        else
          Result := Result + '1' + StringOfChar('0', PendingCount);
        PendingCount := 0;
      end;
  end;
  // Przedział zawiera teraz Half, czyli jedynkę i same zera.
  Result := Result + '1';
end;

function DecodeArithmetic(const Bits: string; const Starts: TModel): string;
var
  Position: Integer = 0;

  // Za ostatnim bitem ułamka czytamy zera.
  function ReadBit: Integer;
  begin
    Inc(Position);
    Result := Ord((Position <= Length(Bits)) and (Bits[Position] = '1'));
  end;

var
  Interval: TInterval;
  Value, Width, Rank, Offset: Int64;
  N, Symbol, I: Integer;
begin
  Value := 0;
  for I := 1 to Precision do
    Value := 2 * Value + ReadBit;
  N := Starts[AlphabetSize];
  Interval := UnitInterval;
  Result := '';
  for I := 1 to N do
  begin
    Width := Interval.High - Interval.Low;
    // Największa suma liczników, której granica nie przekracza Value.
    Rank := ((Value - Interval.Low + 1) * N - 1) div Width;
    Symbol := 0;
    while Starts[Symbol + 1] <= Rank do
      Inc(Symbol);
    Result := Result + Chr(Symbol);
    NarrowToSymbol(Interval, Symbol, Starts);
    while DoubleWidth(Interval, Offset) do
      Value := 2 * (Value - Offset) + ReadBit;
  end;
end;

var
  Line, Bits: string;
  Starts: TModel;
begin
  ReadLn(Line);
  Starts := BuildModel(Line);
  Bits := EncodeArithmetic(Line, Starts);
  WriteLn(Bits);
  WriteLn(DecodeArithmetic(Bits, Starts));
end.
