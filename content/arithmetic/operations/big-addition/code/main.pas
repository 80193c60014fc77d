// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

type
  TDigits = array of Integer;

function GetDigit(const Digits: TDigits; Index: Integer): Integer;
begin
  if Index < Length(Digits) then
    Result := Digits[Index]
  else
    Result := 0;
end;

procedure TrimZeros(var Digits: TDigits);
var
  Count: Integer;
begin
  Count := Length(Digits);
  while (Count > 1) and (Digits[Count - 1] = 0) do
    Dec(Count);
  SetLength(Digits, Count);
end;

function AddBig(const A, B: TDigits): TDigits;
var
  Count, Column, Carry, I: Integer;
begin
  Count := Max(Length(A), Length(B));
  Result := nil;
  // Dodatkowy element mieści ostatnie przeniesienie.
  SetLength(Result, Count + 1);
  Carry := 0;
  for I := 0 to Count - 1 do
  begin
    Column := GetDigit(A, I) + GetDigit(B, I) + Carry;
    Result[I] := Column mod 10;
    Carry := Column div 10;
  end;
  Result[Count] := Carry;
  TrimZeros(Result);
end;

// Wymaga, aby A >= B.
function SubtractBig(const A, B: TDigits): TDigits;
var
  Column, Borrow, I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(A));
  Borrow := 0;
  for I := 0 to High(A) do
  begin
    Column := A[I] - GetDigit(B, I) - Borrow;
    Borrow := IfThen(Column < 0, 1, 0);
    Result[I] := Column + 10 * Borrow;
  end;
  TrimZeros(Result);
end;

function IsLess(const A, B: TDigits): Boolean;
var
  I: Integer;
begin
  // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
  if Length(A) <> Length(B) then
    Exit(Length(A) < Length(B));
  for I := High(A) downto 0 do
    if A[I] <> B[I] then
      Exit(A[I] < B[I]);
  Result := False;
end;

function ReadNumber: TDigits;
var
  Line: string;
  I: Integer;
begin
  ReadLn(Line);
  Line := Trim(Line);
  Result := nil;
  SetLength(Result, Length(Line));
  for I := 0 to High(Result) do
    Result[I] := Ord(Line[Length(Line) - I]) - Ord('0');
  TrimZeros(Result);
end;

procedure PrintNumber(const Digits: TDigits);
var
  I: Integer;
begin
  for I := High(Digits) downto 0 do
    Write(Digits[I]);
  WriteLn;
end;

var
  A, B: TDigits;
begin
  A := ReadNumber;
  B := ReadNumber;
  PrintNumber(AddBig(A, B));
  if IsLess(A, B) then
  begin
    Write('-');
    PrintNumber(SubtractBig(B, A));
  end
  else
    PrintNumber(SubtractBig(A, B));
end.
