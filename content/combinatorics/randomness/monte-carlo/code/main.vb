' Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
' Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
' Wyjście: przybliżenie z sześcioma cyframi po kropce.
Option Strict On

Imports System
Imports System.Globalization

NotInheritable Class LehmerGenerator
    Private Const Multiplier As Integer = 48271
    Private Const Modulus As Integer = 2147483647

    Private state As Long

    Sub New(seed As Integer)
        state = seed
    End Sub

    ' Zwraca liczbę z przedziału (0, 1).
    Function GenerateReal() As Double
        state = state * Multiplier Mod Modulus
        Return state / Modulus
    End Function
End Class

Module Program
    Function EstimatePiMonteCarlo(
        pointCount As Integer, seed As Integer
    ) As Double
        Dim generator As New LehmerGenerator(seed)
        Dim hitCount As Integer = 0
        For i As Integer = 1 To pointCount
            Dim x As Double = generator.GenerateReal()
            Dim y As Double = generator.GenerateReal()
            If x * x + y * y <= 1.0 Then
                hitCount += 1
            End If
        Next
        ' Ćwiartka koła zajmuje pi / 4 pola kwadratu.
        Return 4.0 * hitCount / pointCount
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim pointCount As Integer = Integer.Parse(tokens(0))
        Dim seed As Integer = Integer.Parse(tokens(1))
        Console.WriteLine(EstimatePiMonteCarlo(pointCount, seed).ToString("F6"))
    End Sub
End Module
