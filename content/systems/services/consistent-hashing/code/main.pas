// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils, Math, Generics.Collections, Generics.Defaults;

type
  TRingPoint = record
    Position: Int64;
    Server: string;
  end;
  TPointComparer = specialize TComparer<TRingPoint>;
  TPointArrayHelper = specialize TArrayHelper<TRingPoint>;

  THashRing = record
    PointsPerServer: Integer;
    // Punkty są uporządkowane według pozycji, a przy remisie według nazwy.
    Points: array of TRingPoint;
  end;

function HashText(const Text: string): Int64;
const
  FnvOffset = 2166136261;
  FnvPrime = 16777619;
  MixMultiplier = $45D9F3B;
  RingSize = Int64(1) shl 32;
var
  Character: Char;
begin
  Result := FnvOffset;
  for Character in Text do
    Result := (Result xor Ord(Character)) * FnvPrime mod RingSize;
  // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
  Result := (Result xor (Result shr 16)) * MixMultiplier mod RingSize;
  Result := (Result xor (Result shr 16)) * MixMultiplier mod RingSize;
  Result := Result xor (Result shr 16);
end;

function ComparePoints(constref A, B: TRingPoint): Integer;
begin
  Result := CompareValue(A.Position, B.Position);
  if Result = 0 then
    Result := CompareStr(A.Server, B.Server);
end;

procedure RemoveServer(var Ring: THashRing; const Server: string);
var
  KeptCount, I: Integer;
begin
  KeptCount := 0;
  for I := 0 to High(Ring.Points) do
    if Ring.Points[I].Server <> Server then
    begin
      Ring.Points[KeptCount] := Ring.Points[I];
      Inc(KeptCount);
    end;
  SetLength(Ring.Points, KeptCount);
end;

procedure AddServer(var Ring: THashRing; const Server: string);
var
  OldCount, I: Integer;
begin
  // Ponowne dodanie serwera nie powinno powielić jego punktów.
  RemoveServer(Ring, Server);
  OldCount := Length(Ring.Points);
  SetLength(Ring.Points, OldCount + Ring.PointsPerServer);
  for I := 0 to Ring.PointsPerServer - 1 do
  begin
    Ring.Points[OldCount + I].Position := HashText(Server + ':' + IntToStr(I));
    Ring.Points[OldCount + I].Server := Server;
  end;
  TPointArrayHelper.Sort(Ring.Points, TPointComparer.Construct(@ComparePoints));
end;

// Pierścień musi zawierać co najmniej jeden serwer.
function FindServer(const Ring: THashRing; const Key: string): string;
var
  Position: Int64;
  Left, Right, Middle: Integer;
begin
  Position := HashText(Key);
  Left := 0;
  Right := Length(Ring.Points);
  while Left < Right do
  begin
    Middle := (Left + Right) div 2;
    if Ring.Points[Middle].Position < Position then
      Left := Middle + 1
    else
      Right := Middle;
  end;
  Result := Ring.Points[Left mod Length(Ring.Points)].Server;
end;

var
  Ring: THashRing;
  CommandCount, I: Integer;
  Command: Char;
  Name: string;
begin
  Ring := Default(THashRing);
  ReadLn(Ring.PointsPerServer, CommandCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Command, Name);
    Name := Trim(Name);
    if Command = '+' then
      AddServer(Ring, Name)
    else if Command = '-' then
      RemoveServer(Ring, Name)
    else if Length(Ring.Points) = 0 then
      WriteLn('BRAK')
    else
      WriteLn(FindServer(Ring, Name));
  end;
end.
