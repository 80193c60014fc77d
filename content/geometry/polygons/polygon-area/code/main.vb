' Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
' Wejście: n, a potem n kolejnych wierzchołków x y.
' Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Structure Point
        Public X As Long
        Public Y As Long
    End Structure

    ' Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
    Function ComputeShoelaceSum(polygon As Point()) As Long
        Dim sum As Long = 0
        For i As Integer = 0 To polygon.Length - 1
            Dim a As Point = polygon(i)
            Dim b As Point = polygon((i + 1) Mod polygon.Length)
            sum += a.X * b.Y - b.X * a.Y
        Next
        Return sum
    End Function

    Function CountBoundaryPoints(polygon As Point()) As Long
        Dim count As Long = 0
        For i As Integer = 0 To polygon.Length - 1
            Dim a As Point = polygon(i)
            Dim b As Point = polygon((i + 1) Mod polygon.Length)
            ' NWD liczy punkty boku bez końca, który należy do następnego boku.
            count += ComputeGcd(b.X - a.X, b.Y - a.Y)
        Next
        Return count
    End Function

    Function CountInteriorPoints(
        doubledArea As Long, boundaryCount As Long
    ) As Long
        ' Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
        Return (doubledArea - boundaryCount + 2) \ 2
    End Function

    Function ComputeGcd(a As Long, b As Long) As Long
        Return If(b = 0, Math.Abs(a), ComputeGcd(b, a Mod b))
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim polygon(n - 1) As Point
        For i As Integer = 0 To n - 1
            polygon(i).X = Long.Parse(tokens(2 * i + 1))
            polygon(i).Y = Long.Parse(tokens(2 * i + 2))
        Next

        Dim doubledArea As Long = Math.Abs(ComputeShoelaceSum(polygon))
        Dim boundaryCount As Long = CountBoundaryPoints(polygon)

        Console.WriteLine("{0:F1}", doubledArea / 2)
        Console.WriteLine("{0} {1}", boundaryCount,
            CountInteriorPoints(doubledArea, boundaryCount))
    End Sub
End Module
