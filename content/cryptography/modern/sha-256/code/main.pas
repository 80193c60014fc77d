// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

const
  BlockSize = 64;
  RoundCount = 64;

type
  TState = array[0..7] of UInt32;
  TRoundWords = array[0..RoundCount - 1] of UInt32;
  TDigest = array[0..31] of Byte;

function IsPrime(Candidate: Integer): Boolean;
var
  Divisor: Integer;
begin
  for Divisor := 2 to Trunc(Sqrt(Candidate)) do
    if Candidate mod Divisor = 0 then
      Exit(False);
  Result := Candidate >= 2;
end;

// Zwraca pierwsze 32 bity po przecinku.
function ExtractFraction(Root: Double): UInt32;
begin
  Result := Trunc(Ldexp(Frac(Root), 32));
end;

procedure InitializeSha256(out State: TState; out Constants: TRoundWords);
var
  Prime, I: Integer;
begin
  Prime := 1;
  for I := 0 to RoundCount - 1 do
  begin
    repeat
      Inc(Prime);
    until IsPrime(Prime);
    if I <= High(State) then
      State[I] := ExtractFraction(Sqrt(Prime));
    Constants[I] := ExtractFraction(Power(Prime, 1 / 3));
  end;
end;

function PadMessage(const Message: TBytes): TBytes;
var
  BitCount: Int64;
  BlockCount, I: Integer;
begin
  // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
  BlockCount := (Length(Message) + 9 + BlockSize - 1) div BlockSize;
  Result := Copy(Message);
  SetLength(Result, BlockCount * BlockSize);
  Result[Length(Message)] := $80;
  BitCount := 8 * Int64(Length(Message));
  for I := 0 to 7 do
    Result[High(Result) - I] := (BitCount shr (8 * I)) and $FF;
end;

// Dodajemy modulo 2^32, więc wyłączamy kontrolę przepełnienia.
{$push}{$Q-}{$R-}
function ExpandBlock(const Block: TBytes): TRoundWords;
var
  X, Y, S0, S1: UInt32;
  I: Integer;
begin
  // Słowa składamy od najstarszego bajtu.
  Result := Default(TRoundWords);
  for I := 0 to BlockSize - 1 do
    Result[I div 4] := (Result[I div 4] shl 8) or Block[I];
  for I := 16 to RoundCount - 1 do
  begin
    X := Result[I - 15];
    Y := Result[I - 2];
    S0 := RorDWord(X, 7) xor RorDWord(X, 18) xor (X shr 3);
    S1 := RorDWord(Y, 17) xor RorDWord(Y, 19) xor (Y shr 10);
    Result[I] := Result[I - 16] + Result[I - 7] + S0 + S1;
  end;
end;

// Tablica V to zmienne od a do h.
procedure ApplyRound(var V: TState; Constant, BlockWord: UInt32);
var
  S0, S1, Choice, Majority, T1, T2: UInt32;
  I: Integer;
begin
  S0 := RorDWord(V[0], 2) xor RorDWord(V[0], 13) xor RorDWord(V[0], 22);
  S1 := RorDWord(V[4], 6) xor RorDWord(V[4], 11) xor RorDWord(V[4], 25);
  Choice := (V[4] and V[5]) xor (not V[4] and V[6]);
  Majority := (V[0] and V[1]) xor (V[0] and V[2]) xor (V[1] and V[2]);
  T1 := V[7] + S1 + Choice + Constant + BlockWord;
  T2 := S0 + Majority;
  // Po przesunięciu dawne d stoi na pozycji e.
  for I := High(V) downto 1 do
    V[I] := V[I - 1];
  V[4] := V[4] + T1;
  V[0] := T1 + T2;
end;

procedure CompressBlock(var State: TState; const Block: TBytes;
  const Constants: TRoundWords);
var
  W: TRoundWords;
  Variables: TState;
  I: Integer;
begin
  W := ExpandBlock(Block);
  Variables := State;
  for I := 0 to RoundCount - 1 do
    ApplyRound(Variables, Constants[I], W[I]);
  // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
  for I := 0 to High(State) do
    State[I] := State[I] + Variables[I];
end;
{$pop}

function ComputeSha256(const Message: TBytes): TDigest;
var
  State: TState;
  Constants: TRoundWords;
  Padded: TBytes;
  I: Integer;
begin
  InitializeSha256(State, Constants);
  Padded := PadMessage(Message);
  for I := 0 to Length(Padded) div BlockSize - 1 do
    CompressBlock(State, Copy(Padded, I * BlockSize, BlockSize), Constants);
  for I := 0 to High(Result) do
    Result[I] := (State[I div 4] shr (24 - 8 * (I mod 4))) and $FF;
end;

var
  Line: string;
  Value: Byte;
begin
  ReadLn(Line);
  for Value in ComputeSha256(BytesOf(Line)) do
    Write(LowerCase(IntToHex(Value, 2)));
  WriteLn;
end.
