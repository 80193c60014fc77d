' Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
' Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
' Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    Const Size As Integer = 8
    Const LevelShift As Integer = 128

    ReadOnly BaseSteps As Integer(,) = {
        {16, 11, 10, 16, 24, 40, 51, 61},
        {12, 12, 14, 19, 26, 58, 60, 55},
        {14, 13, 16, 24, 40, 57, 69, 56},
        {14, 17, 22, 29, 51, 87, 80, 62},
        {18, 22, 37, 56, 68, 109, 103, 77},
        {24, 35, 55, 64, 81, 104, 113, 92},
        {49, 64, 78, 87, 103, 121, 120, 101},
        {72, 92, 95, 98, 112, 100, 103, 99}
    }
    ReadOnly Basis As Double(,) = CreateBasis()
    ReadOnly Zigzag As List(Of (U As Integer, V As Integer)) = CreateZigzag()

    Function CreateBasis() As Double(,)
        Dim values(Size - 1, Size - 1) As Double
        For k As Integer = 0 To Size - 1
            Dim scale As Double = Math.Sqrt(If(k = 0, 1, 2) / Size)
            For j As Integer = 0 To Size - 1
                Dim angle As Double = (2 * j + 1) * k * Math.PI / (2 * Size)
                values(k, j) = scale * Math.Cos(angle)
            Next
        Next
        Return values
    End Function

    ' Nieparzyste przekątne biegną w dół, a parzyste w górę.
    Function CreateZigzag() As List(Of (U As Integer, V As Integer))
        Dim cells As New List(Of (U As Integer, V As Integer))
        For diagonal As Integer = 0 To 2 * Size - 2
            For i As Integer = 0 To diagonal
                Dim u As Integer = If(diagonal Mod 2 = 1, i, diagonal - i)
                Dim v As Integer = diagonal - u
                If u < Size AndAlso v < Size Then
                    cells.Add((u, v))
                End If
            Next
        Next
        Return cells
    End Function

    ' Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
    Function TransformRows(block As Double(,), inverse As Boolean) As Double(,)
        Dim result(Size - 1, Size - 1) As Double
        For row As Integer = 0 To Size - 1
            For k As Integer = 0 To Size - 1
                For j As Integer = 0 To Size - 1
                    Dim weight As Double = If(inverse, Basis(j, k), Basis(k, j))
                    result(k, row) += weight * block(row, j)
                Next
            Next
        Next
        Return result
    End Function

    Function Dct(block As Double(,), inverse As Boolean) As Double(,)
        Return TransformRows(TransformRows(block, inverse), inverse)
    End Function

    ' Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
    Function RoundHalfUp(value As Double) As Integer
        Return CInt(Math.Floor(value + 0.5 + 1.0E-9))
    End Function

    Function ComputeStep(
        u As Integer, v As Integer, quality As Integer
    ) As Integer
        Dim percent As Integer =
            If(quality < 50, 5000 \ quality, 200 - 2 * quality)
        Return Math.Clamp((BaseSteps(u, v) * percent + 50) \ 100, 1, 255)
    End Function

    Function EncodeBlock(
        image As Integer()(), top As Integer, left As Integer,
        quality As Integer
    ) As List(Of Integer)
        ' Poza obrazem powtarzamy skrajne piksele.
        Dim block(Size - 1, Size - 1) As Double
        For y As Integer = 0 To Size - 1
            Dim row As Integer() = image(Math.Min(top + y, image.Length - 1))
            For x As Integer = 0 To Size - 1
                Dim pixel As Integer = row(Math.Min(left + x, row.Length - 1))
                block(y, x) = pixel - LevelShift
            Next
        Next
        Dim f As Double(,) = Dct(block, inverse:=False)
        Dim code As List(Of Integer) = Zigzag.ConvertAll(
            Function(cell) RoundHalfUp(
                f(cell.U, cell.V) / ComputeStep(cell.U, cell.V, quality)))
        While code.Count > 1 AndAlso code.Last() = 0
            code.RemoveAt(code.Count - 1)
        End While
        Return code
    End Function

    Sub DecodeBlock(
        code As List(Of Integer), image As Integer()(),
        top As Integer, left As Integer, quality As Integer
    )
        Dim f(Size - 1, Size - 1) As Double
        For i As Integer = 0 To code.Count - 1
            With Zigzag(i)
                f(.U, .V) = code(i) * ComputeStep(.U, .V, quality)
            End With
        Next
        Dim block As Double(,) = Dct(f, inverse:=True)
        For y As Integer = 0 To Math.Min(Size, image.Length - top) - 1
            Dim row As Integer() = image(top + y)
            For x As Integer = 0 To Math.Min(Size, row.Length - left) - 1
                Dim pixel As Integer = RoundHalfUp(block(y, x) + LevelShift)
                row(left + x) = Math.Clamp(pixel, 0, 255)
            Next
        Next
    End Sub

    Sub Main()
        ' Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        Dim input As String = Regex.Replace(Console.In.ReadToEnd(), "#.*", "")
        Dim tokens As String() = input.Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim quality As Integer = Integer.Parse(tokens(0))
        Dim width As Integer = Integer.Parse(tokens(2))
        Dim height As Integer = Integer.Parse(tokens(3))
        Dim image As Integer()() = tokens.Skip(5).
            Select(Function(token) Integer.Parse(token)).
            Chunk(width).
            ToArray()
        Dim decoded As Integer()() =
            Array.ConvertAll(image, Function(row) New Integer(width - 1) {})
        For top As Integer = 0 To height - 1 Step Size
            For left As Integer = 0 To width - 1 Step Size
                Dim code As List(Of Integer) =
                    EncodeBlock(image, top, left, quality)
                Console.WriteLine(String.Join(" ", code))
                DecodeBlock(code, decoded, top, left, quality)
            Next
        Next
        Console.WriteLine("P2")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(255)
        For Each row As Integer() In decoded
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module
