' Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
' Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
' Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
Option Strict On

Imports System
Imports System.Globalization

Structure Point
    Public X As Double
    Public Y As Double
End Structure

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
    Function AdvanceRandomWalk(
        position As Point, generator As LehmerGenerator
    ) As Point
        ' Kąt jest w radianach i obejmuje pełny obrót.
        Dim angle As Double = 2 * Math.PI * generator.GenerateReal()
        Return New Point With {
            .X = position.X + Math.Cos(angle),
            .Y = position.Y + Math.Sin(angle)
        }
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim stepCount As Integer = Integer.Parse(tokens(0))
        Dim generator As New LehmerGenerator(Integer.Parse(tokens(1)))

        Dim position As New Point With {.X = 0, .Y = 0}
        For i As Integer = 1 To stepCount
            position = AdvanceRandomWalk(position, generator)
            Console.WriteLine($"{position.X:F4} {position.Y:F4}")
        Next
        Console.WriteLine($"{Double.Hypot(position.X, position.Y):F4}")
    End Sub
End Module
