' Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
' Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
' Wyjście: a^b mod m.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Kwadrat modułu musi mieścić się w typie Long.
    Function ModularPower(
            base As Long, exponent As Long, modulus As Long) As Long
        ' Modulo 1 nawet zerowa potęga daje resztę 0.
        Dim result As Long = 1 Mod modulus
        ' Dla ujemnej podstawy operator Mod może dać ujemną resztę.
        base = (base Mod modulus + modulus) Mod modulus
        ' Obrót nie zmienia reszty iloczynu result * base^exponent.
        While exponent > 0
            If exponent Mod 2 = 1 Then
                result = result * base Mod modulus
            End If
            base = base * base Mod modulus
            exponent \= 2
        End While
        Return result
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim base As Long = Long.Parse(tokens(0))
        Dim exponent As Long = Long.Parse(tokens(1))
        Dim modulus As Long = Long.Parse(tokens(2))
        Console.WriteLine(ModularPower(base, exponent, modulus))
    End Sub
End Module
