' Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
' Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
' Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function FastPower(base As Long, exponent As Long) As Long
        Dim result As Long = 1
        ' Iloczyn result * base^exponent jest stale równy szukanej potędze.
        While exponent > 0
            If exponent Mod 2 = 1 Then
                result *= base
            End If
            exponent \= 2
            ' Zbędny ostatni kwadrat mógłby wywołać przepełnienie.
            If exponent > 0 Then
                base *= base
            End If
        End While
        Return result
    End Function

    Function FastPowerRecursive(base As Long, exponent As Long) As Long
        If exponent = 0 Then
            Return 1
        End If
        Dim half As Long = FastPowerRecursive(base, exponent \ 2)
        Return If(exponent Mod 2 = 0, half * half, half * half * base)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim a As Long = Long.Parse(tokens(2 * i + 1))
            Dim n As Long = Long.Parse(tokens(2 * i + 2))
            Console.WriteLine($"{FastPower(a, n)} {FastPowerRecursive(a, n)}")
        Next
    End Sub
End Module
